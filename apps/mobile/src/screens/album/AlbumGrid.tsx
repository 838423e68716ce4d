import type { Album } from "@meetup/model";
import type { ReactNode } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAlbumPage } from "../../state/queries/albums";
import { themedStyles } from "../../theme/theme";
import { Thumbnail, type Picker } from "./Thumbnail";

const GAP = 2;
const LEAST_SIZE = 104;
const MOST_COLUMNS = 6;

interface Props {
  album: Album;
  count: number;
  /** Without it, a tap opens the viewer. */
  picker?: Picker;
}

interface RowProps extends Props {
  first: number;
  size: number;
}

function Row({ album, first, count, size, picker }: RowProps): ReactNode {
  const styles = useStyles();
  const { photoAt } = useAlbumPage(album, first);
  const tiles = Array.from({ length: count }, (_, column) => {
    const index = first + column;
    const photo = photoAt(index);
    if (!photo) return <View key={index} style={[styles.unread, { width: size }]} />;
    return (
      <Thumbnail
        key={photo.id}
        album={album}
        index={index}
        photo={photo}
        size={size}
        picker={picker}
      />
    );
  });
  return <View style={[styles.row, { height: size }]}>{tiles}</View>;
}

/** Only the rows near the screen exist, and each reads its own photos, so length costs nothing. */
export function AlbumGrid({
  album,
  count,
  picker,
  widest = Infinity,
}: Props & { widest?: number }): ReactNode {
  const window = useWindowDimensions();
  const { left, right, bottom } = useSafeAreaInsets();
  const room = Math.min(window.width - left - right, widest) + GAP;
  const columns = Math.min(Math.max(1, Math.floor(room / (LEAST_SIZE + GAP))), MOST_COLUMNS);
  const step = room / columns;
  const firsts = Array.from({ length: Math.ceil(count / columns) }, (_, row) => row * columns);
  return (
    <FlatList
      data={firsts}
      keyExtractor={String}
      getItemLayout={(_, index) => ({ index, length: step, offset: step * index })}
      initialNumToRender={Math.ceil(window.height / step)}
      windowSize={3}
      renderItem={({ item: first }) => (
        <Row
          album={album}
          first={first}
          count={Math.min(columns, count - first)}
          size={step - GAP}
          picker={picker}
        />
      )}
      contentContainerStyle={{ paddingBottom: bottom }}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", gap: GAP, marginTop: GAP },
  unread: { backgroundColor: palette.divider },
}));

import type { Album } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useColumns } from "../../components/hooks/use-columns";
import { useNewestPhotos, usePhotoCountQuery } from "../../state/queries/albums";
import { useText } from "../../text/catalogue";
import { RADIUS, SPACE, TOUCH } from "../../theme/tokens";
import { Thumbnail } from "./Thumbnail";

const LEAST_SIZE = 74;

/** One row of an album's newest photos, which leads to all. Without photos, it draws nothing. */
export function PhotoStrip({ album }: { album: Album }): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const { columns, width } = useColumns(LEAST_SIZE, SPACE.s);
  const { currentData: photos } = useNewestPhotos(album);
  // Counting walks the whole album, so the photos don't wait for it.
  const { currentData: count } = usePhotoCountQuery(album, { skip: !photos?.length });
  if (!photos?.length) return null;
  return (
    <View style={styles.strip}>
      <View style={styles.top}>
        <Text role="heading" aria-level={2} kind="label" tone="secondary" style={styles.heading}>
          {text.album.heading}
        </Text>
        {count !== undefined && count > 1 && (
          <Touch
            label={text.album.allName(count)}
            onPress={() => navigation.dispatch(StackActions.push("Album", { album }))}
            style={styles.all}
          >
            <Text kind="label" tone="accent">
              {text.album.all(count)}
            </Text>
          </Touch>
        )}
      </View>
      <View style={styles.photos}>
        {photos.slice(0, columns).map((photo, index) => (
          <Thumbnail
            key={photo.id}
            album={album}
            index={index}
            photo={photo}
            size={width}
            corner={RADIUS.control}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The link's target is taller than its words, and takes the room from the gap above.
  strip: { marginTop: -SPACE.l },
  top: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    minHeight: TOUCH,
    paddingBottom: SPACE.s,
  },
  heading: { paddingTop: SPACE.l },
  all: {
    alignItems: "flex-end",
    justifyContent: "flex-end",
    marginBottom: -SPACE.s,
    paddingBottom: SPACE.s,
    paddingLeft: SPACE.l,
  },
  photos: { flexDirection: "row", gap: SPACE.s },
});

import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { NotReady } from "../../components/screen/NotReady";
import { useAlbumPage, usePhotoCountQuery } from "../../state/queries/albums";
import { useText } from "../../text/catalogue";
import { SchemeContext } from "../../theme/theme";
import { PhotoViewer } from "../meetups/photos/PhotoViewer";
import type { ScreenProps } from "../routes";
import { Caption } from "./Caption";

/** Full screen, across meetups. It holds only the pages of the photo on show and its neighbours. */
export function AlbumViewerScreen({ navigation, route }: ScreenProps<"AlbumViewer">): ReactNode {
  const text = useText();
  const isFocused = useIsFocused();
  const { album } = route.params;
  const { data: count, isError } = usePhotoCountQuery(album);
  const [turnedTo, turn] = useState(route.params.index);
  // The meetup behind the caption may have lost photos since.
  const index = Math.min(turnedTo, (count ?? Infinity) - 1);
  const before = useAlbumPage(album, index - 1);
  const after = useAlbumPage(album, index + 1);
  const photoAt: typeof before.photoAt = (at) => before.photoAt(at) ?? after.photoAt(at);
  const photo = photoAt(index);

  return (
    <SchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {!count || isError || before.isError || after.isError ? (
        <NotReady title={text.album.heading}>
          {count === 0 && <EmptyNote message={text.album.empty} />}
        </NotReady>
      ) : (
        <PhotoViewer
          key={count}
          count={count}
          photoAt={photoAt}
          firstIndex={index}
          caption={photo && <Caption photo={photo} />}
          onTurn={turn}
          onClose={navigation.goBack}
        />
      )}
    </SchemeContext>
  );
}

import type { Album, AlbumPhoto } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Touch } from "../../components/controls/Touch";
import { Photo } from "../../components/diary/Photo";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { meetupTitle } from "../../text/wording";

interface Props {
  album: Album;
  index: number;
  photo: AlbumPhoto;
  size: number;
  corner?: number;
  /** Takes the place of opening the viewer. */
  onPick?(fileUri: string): void;
}

/** A square that opens the album's viewer on its photo. */
export function Thumbnail({ album, index, photo, size, corner, onPick }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const day = useFormats().shortDate(photo.startAt);
  const nameOf = onPick ? text.keepsake.pickPhoto : text.album.open;
  const open = (): void => navigation.dispatch(StackActions.push("AlbumViewer", { album, index }));
  return (
    <Touch
      label={nameOf(index, meetupTitle(text, photo), day)}
      onPress={onPick ? () => onPick(photo.fileUri) : open}
    >
      <Photo
        fileUri={photo.fileUri}
        use="thumbnail"
        style={{ width: size, height: size, borderRadius: corner }}
      />
    </Touch>
  );
}

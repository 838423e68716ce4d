import type { Album, AlbumPhoto } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Touch } from "../../components/controls/Touch";
import { Photo } from "../../components/diary/Photo";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { meetupTitle } from "../../text/wording";
import { PhotoMark, type Mark } from "./PhotoMark";

export interface Picker {
  onPick(fileUri: string): void;
  markOf(fileUri: string): Mark | undefined;
}

interface Props {
  album: Album;
  index: number;
  photo: AlbumPhoto;
  size: number;
  corner?: number;
  /** Takes the place of opening the viewer. */
  picker?: Picker;
}

/** A square that opens the album's viewer on its photo. */
export function Thumbnail({ album, index, photo, size, corner, picker }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const day = useFormats().shortDate(photo.startAt);
  const nameOf = picker ? text.keepsake.pickPhoto : text.album.open;
  const name = nameOf(index, meetupTitle(text, photo), day);
  const mark = picker?.markOf(photo.fileUri);
  const open = (): void => navigation.dispatch(StackActions.push("AlbumViewer", { album, index }));
  return (
    <Touch
      label={mark ? text.writing.series([name, mark.label]) : name}
      disabled={mark?.isRefused}
      onPress={picker ? () => picker.onPick(photo.fileUri) : open}
    >
      <Photo
        fileUri={photo.fileUri}
        use="thumbnail"
        style={{ width: size, height: size, borderRadius: corner }}
      />
      {mark && <PhotoMark {...mark} />}
    </Touch>
  );
}

import type { YearScope } from "@meetup/model";
import type { ReactNode } from "react";
import { Button } from "../../components/controls/Button";
import { PickerSheet } from "../../components/period/PickerSheet";
import { useText } from "../../text/catalogue";
import { READING_WIDTH } from "../../theme/tokens";
import { AlbumGrid } from "../album/AlbumGrid";

interface Props {
  album: YearScope;
  count: number;
  onPick(fileUri: string): void;
  /** Only for a photo that is in the picture. */
  onLeaveOut?(): void;
  onClose(): void;
}

export function PhotoChooser({ onLeaveOut, onClose, ...grid }: Props): ReactNode {
  const text = useText();
  return (
    <PickerSheet title={text.keepsake.choosePhoto} onClose={onClose}>
      {onLeaveOut && <Button icon="noPhoto" label={text.keepsake.leaveOut} onPress={onLeaveOut} />}
      <AlbumGrid {...grid} widest={READING_WIDTH} />
    </PickerSheet>
  );
}

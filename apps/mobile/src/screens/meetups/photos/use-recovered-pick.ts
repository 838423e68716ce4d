import type { PhotoTray } from "@meetup/diary";
import { useRoute } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { recoverPickedPhotos } from "../../../device/photos/photo-picker";
import { useText } from "../../../text/catalogue";
import type { ScreenProps } from "../../routes";

/**
 * Takes in the photos that were chosen while the app was dead. Opening the picker makes an
 * editor's draft the latest, so they belong to the editor that the launch reopened.
 */
export function useRecoveredPick(tray: PhotoTray): void {
  const text = useText();
  const { isReopened } = useRoute<ScreenProps<"MeetupEditor">["route"]>().params;
  const recover = useEffectEvent(() => recoverPickedPhotos(text.photos.unnamed));
  useEffect(() => {
    if (isReopened) void tray.addFrom(() => recover());
  }, [tray, isReopened]);
}

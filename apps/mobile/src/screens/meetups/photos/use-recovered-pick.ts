import type { PhotoTray } from "@meetup/diary";
import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import type { ScreenProps } from "../../../app/routes";
import { recoverPickedPhotos } from "../../../device/photos/photo-picker";

/**
 * Takes in the photos that were chosen while the app was dead. Opening the picker makes an
 * editor's draft the latest, so they belong to the editor that the launch reopened.
 */
export function useRecoveredPick(tray: PhotoTray): void {
  const { isReopened } = useRoute<ScreenProps<"MeetupEditor">["route"]>().params;
  useEffect(() => {
    if (isReopened) void tray.addFrom(recoverPickedPhotos);
  }, [tray, isReopened]);
}

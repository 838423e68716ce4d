import type { PhotoTray } from "@meetup/diary";
import { useEffect, useEffectEvent } from "react";
import { recoverPickedPhotos } from "../../../device/photos/photo-picker";
import { useText } from "../../../text/catalogue";

/** For an editor whose draft was still waiting for photos when the app was closed. */
export function useRecoveredPick(tray: PhotoTray, wasAwaited: boolean): void {
  const text = useText();
  const recover = useEffectEvent(() => recoverPickedPhotos(text.photos.unnamed));
  useEffect(() => {
    if (wasAwaited) void tray.recoverFrom(() => recover());
  }, [tray, wasAwaited]);
}

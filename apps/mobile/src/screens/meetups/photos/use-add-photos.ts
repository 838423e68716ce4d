import type { PhotoTray, PickedPhoto } from "@meetup/diary";
import { useEffect, useEffectEvent, useState } from "react";
import { Keyboard } from "react-native";
import { noting } from "../../../device/failures/failure-log";
import { onForeground } from "../../../device/lifecycle/foreground";
import { photoPermission, requestPhotoPermission } from "../../../device/photos/photo-permission";
import { pickPhotos } from "../../../device/photos/photo-picker";
import { useText } from "../../../text/catalogue";

interface AddPhotos {
  /** From a refused "Add photo" until the user comes back with access granted. */
  isDenied: boolean;
  addPhotos(): void;
}

/** With `isWanted`, the picker opens at once. */
export function useAddPhotos(tray: PhotoTray, isWanted: boolean): AddPhotos {
  const text = useText();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    if (!isDenied) return undefined;
    return onForeground(() => {
      photoPermission().then(
        (permission) => setIsDenied(permission !== "granted"),
        noting("permissions"),
      );
    });
  }, [isDenied]);

  async function askAndPick(room: number): Promise<PickedPhoto[]> {
    const isGranted = (await requestPhotoPermission()) === "granted";
    setIsDenied(!isGranted);
    return isGranted ? pickPhotos(room, text.photos.unnamed) : [];
  }

  function addPhotos(): void {
    // The keyboard would cover the new tiles, or the banner.
    Keyboard.dismiss();
    void tray.addFrom(askAndPick);
  }

  const addAtOnce = useEffectEvent(addPhotos);
  useEffect(() => {
    if (!isWanted) return undefined;
    // The form opens its tray after this effect.
    const frame = requestAnimationFrame(() => addAtOnce());
    return () => cancelAnimationFrame(frame);
  }, [isWanted]);

  return { isDenied, addPhotos };
}

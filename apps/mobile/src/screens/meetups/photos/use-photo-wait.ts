import type { PhotoTray } from "@meetup/diary";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useAppDispatch } from "../../../state/hooks";
import { showNotice } from "../../../state/notice";
import { photoProblemTexts } from "../../../text/photos";

interface PhotoWait {
  isWaiting: boolean;
  /** Saves once no photo is in progress, unless the user has gone elsewhere by then. */
  afterPhotos(save: () => void): void;
}

export function usePhotoWait(tray: PhotoTray): PhotoWait {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isWaiting, setIsWaiting] = useState(false);

  async function waitThen(save: () => void): Promise<void> {
    const seen = photoProblemTexts(tray.state().problems);
    setIsWaiting(true);
    await tray.ready();
    setIsWaiting(false);
    if (!navigation.isFocused()) return;
    // The editor is about to close, and its own messages with it.
    const unseen = photoProblemTexts(tray.state().problems).filter((text) => !seen.includes(text));
    if (unseen.length > 0) dispatch(showNotice(unseen.join("\n")));
    save();
  }

  return {
    isWaiting,
    afterPhotos: (save) => (tray.state().isBusy ? void waitThen(save) : save()),
  };
}

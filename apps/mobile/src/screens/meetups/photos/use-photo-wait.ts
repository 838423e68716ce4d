import type { PhotoTray, TrayProblems } from "@meetup/diary";
import { useState } from "react";
import { useAppDispatch } from "../../../state/hooks";
import { showNotice } from "../../../state/slices/notice";
import { useText } from "../../../text/catalogue";

interface PhotoWait {
  isWaiting: boolean;
  /** Saves once no photo is in progress. */
  afterPhotos(save: () => void): void;
}

function problemsSince(seen: TrayProblems, now: TrayProblems): TrayProblems {
  return {
    hasPickerFailed: now.hasPickerFailed && !seen.hasPickerFailed,
    leftOut: now.leftOut === seen.leftOut ? 0 : now.leftOut,
    unreadable: now.unreadable === seen.unreadable ? [] : now.unreadable,
    unreadableHeic: now.unreadableHeic === seen.unreadableHeic ? [] : now.unreadableHeic,
    unstored: now.unstored === seen.unstored ? [] : now.unstored,
  };
}

export function usePhotoWait(tray: PhotoTray): PhotoWait {
  const text = useText();
  const dispatch = useAppDispatch();
  const [isWaiting, setIsWaiting] = useState(false);

  async function waitThen(save: () => void): Promise<void> {
    const seen = tray.state().problems;
    setIsWaiting(true);
    await tray.ready();
    setIsWaiting(false);
    // The editor is about to close, and its own messages with it.
    const photoProblems = problemsSince(seen, tray.state().problems);
    if (text.photos.problems(photoProblems).length > 0) dispatch(showNotice({ photoProblems }));
    save();
  }

  return {
    isWaiting,
    afterPhotos: (save) => (tray.state().isBusy ? void waitThen(save) : save()),
  };
}

import { faultOf } from "@meetup/diary";
import { pngWithoutMetadata, type FileSink } from "@meetup/files";
import type { ViewInstance } from "react-native";
import { captureView } from "../../device/capture/capture-view";
import { noteFailure, noting } from "../../device/failures/failure-log";
import { createPickedFile } from "../../device/picked-files/picked-files";
import { tapLightly } from "../../device/taps/haptics";
import { showNotice } from "../slices/notice";
import type { AppThunk } from "../store";
import { isJobRunning, runJob } from "./run-job";

/** At four bytes each, these still fit a file's name. */
const MOST_LETTERS = 50;

function fileNameOf(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${Array.from(words.join("-")).slice(0, MOST_LETTERS).join("")}.png`;
}

/** Asks where, writes the view there as it looks, and gives whether it did. A failure gets a notice. */
export function savePicture(view: ViewInstance, title: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, diary) => {
    let isSaved = false;

    async function save(): Promise<void> {
      let sink: FileSink | null = null;
      try {
        sink = await createPickedFile(fileNameOf(title), "image/png");
        if (!sink) return;
        await sink.write(pngWithoutMetadata(await captureView(view)));
        await sink.finish();
        tapLightly();
        isSaved = true;
      } catch (error) {
        noteFailure("picture", error);
        await sink?.discard().catch(noting("picture"));
        dispatch(showNotice(faultOf(error) === "full" ? "noRoomForPicture" : "saveFailed"));
      }
    }

    if (isJobRunning(diary)) dispatch(showNotice("jobRunning"));
    else await dispatch(runJob(save));
    return isSaved;
  };
}

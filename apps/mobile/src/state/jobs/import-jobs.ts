import type { OpenImport } from "@meetup/diary";
import type { FileSource } from "@meetup/files";
import type { Choices } from "@meetup/import";
import { noteFailure } from "../../device/failures/failure-log";
import { photoFromBytes } from "../../device/photos/photo-from-bytes";
import { pickBackupFile } from "../../device/picked-files/picked-files";
import { tapLightly } from "../../device/taps/haptics";
import type { Catalogue } from "../../text/catalogue";
import { purposeName } from "../../text/wording";
import { tablesChanged, type Table } from "../cache/revisions";
import { endUndo, offerUndo } from "../cache/write-with-undo";
import { showNotice } from "../slices/notice";
import type { AppThunk } from "../store";
import { isJobRunning, runJob } from "./run-job";

const CHANGED: readonly Table[] = ["friends", "purposes", "meetups"];

/** Null if the user chose none. The caller closes it. */
export function pickFile(): AppThunk<Promise<FileSource | null>> {
  return async (dispatch, _getState, diary) => {
    if (isJobRunning(diary)) dispatch(showNotice("jobRunning"));
    let source: FileSource | null = null;
    await dispatch(
      runJob(async () => {
        source = await pickBackupFile().catch((error: unknown) => {
          noteFailure("import", error);
          dispatch(showNotice("fileUnreadable"));
          return null;
        });
      }),
    );
    return source;
  };
}

export function readImport(
  source: FileSource,
  text: Catalogue,
  signal: AbortSignal,
): AppThunk<Promise<OpenImport | null>> {
  return (dispatch, _getState, diary) => {
    // What it would take back is about to be compared with the file.
    dispatch(endUndo());
    return diary.openImport(
      source,
      { purposeName: ({ id, label }) => purposeName(text, id, label), photoFrom: photoFromBytes },
      { signal },
    );
  };
}

/** Resolves to whether it was stored. The user has been told of a failure. */
export function writeImport(
  opened: OpenImport,
  choices: Choices,
  showPercent: (percent: number) => void,
): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    let isStored = false;
    await dispatch(
      runJob(async (job) => {
        try {
          const { offer, unreadPhotos } = await opened.write(choices, job.track(showPercent));
          isStored = true;
          tapLightly();
          dispatch(tablesChanged(CHANGED));
          dispatch(offerUndo({ offer, changed: CHANGED, message: "imported" }));
          if (unreadPhotos > 0) dispatch(showNotice("photosUnread"));
        } catch (error) {
          if (job.signal.aborted) return;
          noteFailure("import", error);
          dispatch(showNotice("saveFailed"));
        }
      }),
    );
    return isStored;
  };
}

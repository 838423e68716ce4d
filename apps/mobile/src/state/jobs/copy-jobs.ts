import { faultOf, type PickedFolder } from "@meetup/diary";
import { askForFolderAgain, pickCopyFolder } from "../../device/copy/copy-store";
import { NamelessFolderError } from "../../device/copy/nameless-folder";
import { noting } from "../../device/failures/failure-log";
import { tablesChanged } from "../cache/revisions";
import { write, type Write } from "../cache/write";
import type { NoticeMessage } from "../slices/notice";
import type { AppThunk } from "../store";
import { runJob } from "./run-job";

function whyRefused(error: unknown): NoticeMessage {
  if (error instanceof NamelessFolderError) return "folderNameless";
  return faultOf(error) === "full" ? "noRoomForCopy" : "folderUnwritable";
}

// Each counts as a change of the profile, after which the copy is brought up to date.

/** Asks for a folder, unless it is given one. */
export const keepCopy = (given?: PickedFolder): Write =>
  write(
    ["profile"],
    async ({ backups }) => {
      const folder = given ?? (await pickCopyFolder());
      if (folder) await backups.copy.keepIn(folder);
    },
    whyRefused,
  );

export const stopCopy = (): Write => write(["profile"], ({ backups }) => backups.copy.stop());

/** Opens the picker only if the folder is still out of reach. */
export const mendCopy = (): AppThunk<Promise<void>> => (dispatch) =>
  dispatch(
    runJob(async (_job, { backups }) => {
      await askForFolderAgain().catch(noting("copy"));
      if (await backups.copy.reconnect()) dispatch(tablesChanged(["profile"]));
      else await dispatch(keepCopy());
    }),
  );

import type { BulkChange, MeetupFilter } from "@meetup/model";
import { BRIEFLY, defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";
import { endUndo, offerUndo, writeWithUndo } from "../cache/write-with-undo";
import { showNotice } from "../slices/notice";
import { stopSelecting } from "../slices/selecting";

export const useMeetupIdsQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, filter: Omit<MeetupFilter, "order">) => diary.meetups.ids(filter),
  BRIEFLY,
).use;

export const useSelectionContentsQuery = defineRead(
  ["meetups", "friends"],
  (diary, ids: readonly string[]) => diary.meetups.contentsOf(ids),
  BRIEFLY,
).use;

export const useLastImportQuery = defineRead(["meetups"], (diary) =>
  diary.meetups.countLastImport(),
).use;

export function changeMeetups(ids: readonly string[], change: BulkChange): Write {
  return (dispatch) =>
    dispatch(
      write(["meetups"], async (diary) => {
        const { changedCount, sparedCount, ...offer } = await diary.meetups.changeAll(ids, change);
        const message = changedCount === 1 ? "meetupChanged" : "meetupsChanged";
        dispatch(stopSelecting());
        dispatch(offerUndo({ offer, changed: ["meetups"], message }));
        if (changedCount === 0) dispatch(endUndo());
        if (sparedCount > 0) dispatch(showNotice({ sparedCount }));
        else if (changedCount === 0) dispatch(showNotice("nothingToChange"));
      }),
    );
}

export const deleteMeetups = (ids: readonly string[]): Write =>
  writeWithUndo(ids.length === 1 ? "meetupDeleted" : "meetupsDeleted", ["meetups"], (diary) =>
    diary.meetups.deleteAll(ids),
  );

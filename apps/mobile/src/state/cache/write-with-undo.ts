import type { Diary, UndoOffer } from "@meetup/diary";
import { undoClosed, undoOffered, type UndoMessage } from "../slices/undo-bar";
import type { AppThunk } from "../store";
import type { Table } from "./revisions";
import { write, type Write } from "./write";

interface OpenOffer {
  offer: UndoOffer;
  changed: readonly Table[];
  message: UndoMessage;
}

const openOffers = new WeakMap<Diary, OpenOffer>();

/** Shows the Undo bar for a write that has been made. */
export function offerUndo(open: OpenOffer): AppThunk<void> {
  return (dispatch, _getState, diary) => {
    openOffers.set(diary, open);
    dispatch(undoOffered(open.message));
  };
}

const DELETIONS: readonly UndoMessage[] = [
  "meetupDeleted",
  "meetupsDeleted",
  "friendDeleted",
  "purposeDeleted",
];

/** Like `write`, and then offers Undo. */
export function writeWithUndo(
  message: UndoMessage,
  changed: readonly Table[],
  action: (diary: Diary) => Promise<UndoOffer>,
): Write {
  return (dispatch) =>
    dispatch(
      write(
        changed,
        async (diary) => dispatch(offerUndo({ offer: await action(diary), changed, message })),
        DELETIONS.includes(message) ? "deleteFailed" : "saveFailed",
      ),
    );
}

function closeOffer(): AppThunk<OpenOffer | undefined> {
  return (dispatch, _getState, diary) => {
    const open = openOffers.get(diary);
    openOffers.delete(diary);
    dispatch(undoClosed());
    return open;
  };
}

/** If it fails, it is offered again. */
export function undo(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, diary) => {
    const open = dispatch(closeOffer());
    if (!open || (await dispatch(write(open.changed, open.offer.undo)))) return;
    if (!openOffers.has(diary)) dispatch(offerUndo(open));
  };
}

export const endUndo = (): AppThunk<void> => (dispatch) => void dispatch(closeOffer())?.offer.end();

import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Catalogue } from "../../text/catalogue";

/** What was done, as a key of `text.undo.done` or `text.selecting.outcomes`. */
export type UndoMessage =
  | keyof Catalogue["undo"]["done"]
  | keyof Catalogue["selecting"]["outcomes"];

interface UndoState {
  message: UndoMessage | null;
  /** Tells an offer from the one before. */
  serial: number;
}

const initialState: UndoState = { message: null, serial: 0 };

export const undoSlice = createSlice({
  name: "undo",
  initialState,
  reducers: {
    undoOffered: ({ serial }, { payload }: PayloadAction<UndoMessage>) => ({
      message: payload,
      serial: serial + 1,
    }),
    undoClosed: ({ serial }) => ({ message: null, serial }),
  },
});

export const { undoOffered, undoClosed } = undoSlice.actions;

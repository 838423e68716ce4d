import type { TrayProblems } from "@meetup/diary";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Catalogue } from "../../text/catalogue";

/** A key of `text.notices`, or what it takes to word a longer one. */
export type NoticeMessage =
  | keyof Catalogue["notices"]
  | { photoProblems: TrayProblems }
  | { sparedCount: number };

interface NoticeState {
  message: NoticeMessage | null;
  /** Tells a repeated message from the one before. */
  serial: number;
}

const initialState: NoticeState = { message: null, serial: 0 };

/** The one short message that shows over any screen. */
export const noticeSlice = createSlice({
  name: "notice",
  initialState,
  reducers: {
    showNotice: ({ serial }, { payload }: PayloadAction<NoticeMessage>) => ({
      message: payload,
      serial: serial + 1,
    }),
    hideNotice: ({ serial }) => ({ message: null, serial }),
  },
});

export const { showNotice, hideNotice } = noticeSlice.actions;

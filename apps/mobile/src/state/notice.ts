import { createSlice, isRejectedWithValue, type PayloadAction } from "@reduxjs/toolkit";
import { commonText } from "../text/common";

interface NoticeState {
  message: string | null;
  /** Tells a repeated message from the one before. */
  serial: number;
}

const initialState: NoticeState = { message: null, serial: 0 };

/** The one short message that shows over any screen. */
export const noticeSlice = createSlice({
  name: "notice",
  initialState,
  reducers: {
    showNotice: ({ serial }, { payload }: PayloadAction<string>) => ({
      message: payload,
      serial: serial + 1,
    }),
    hideNotice: ({ serial }) => ({ message: null, serial }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(isRejectedWithValue, ({ serial }) => ({
      message: commonText.readFailed,
      serial: serial + 1,
    }));
  },
});

export const { showNotice, hideNotice } = noticeSlice.actions;

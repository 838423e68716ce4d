import { dateKeyOf, monthKeyOf, type DateKey, type MonthKey } from "@meetup/model";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { ticked } from "./clock";
import { meetupSaved } from "./writes";

interface CalendarState {
  today: DateKey;
  month: MonthKey;
  selectedDay: DateKey;
}

const initialState: CalendarState = { today: "", month: "", selectedDay: "" };

export const calendarSlice = createSlice({
  name: "calendar",
  initialState,
  reducers: {
    daySelected: (state, { payload }: PayloadAction<DateKey>) => ({
      ...state,
      selectedDay: payload,
    }),
  },
  extraReducers: (builder) => {
    builder
      .addCase(ticked, (state, { payload }) => {
        const today = dateKeyOf(payload);
        return today === state.today
          ? state
          : { today, month: monthKeyOf(today), selectedDay: today };
      })
      .addCase(meetupSaved, (state, { payload }) => ({
        ...state,
        month: monthKeyOf(payload.startAt),
      }));
  },
});

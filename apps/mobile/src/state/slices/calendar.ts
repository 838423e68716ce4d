import {
  addDays,
  addMonths,
  dateKeyOf,
  isDiaryMonth,
  monthKeyOf,
  type DateKey,
  type MonthKey,
} from "@meetup/model";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { ticked } from "./clock";
import { meetupSaved } from "./events";

/** The faces of a meetup that was just saved, which have yet to land. */
export interface Arrival {
  day: DateKey;
  friendIds: readonly string[];
}

interface CalendarState {
  today: DateKey;
  month: MonthKey;
  selectedDay: DateKey;
  /** The day whose sheet is open. */
  openDay: DateKey | null;
  /** The day under the finger, whose sheet is drawn out of sight. */
  touchedDay: DateKey | null;
  spotlightId: string | null;
  /** Who heads the cast: whoever had the spotlight when the page turned, so no tap moves a chip. */
  leaderId: string | null;
  /** Whether each day with photos is drawn as its cover. */
  showsPhotos: boolean;
  arrival: Arrival | null;
}

const initialState: CalendarState = {
  today: "",
  month: "",
  selectedDay: "",
  openDay: null,
  touchedDay: null,
  spotlightId: null,
  leaderId: null,
  showsPhotos: false,
  arrival: null,
};

function turnTo(state: CalendarState, month: MonthKey): void {
  state.leaderId = state.spotlightId;
  if (month === state.month || !isDiaryMonth(month)) return;
  state.month = month;
  state.selectedDay = state.today;
  state.openDay = null;
  state.touchedDay = null;
  if (!state.arrival?.day.startsWith(month)) state.arrival = null;
}

function openOn(state: CalendarState, day: DateKey): void {
  const month = monthKeyOf(day);
  if (!isDiaryMonth(month)) return;
  if (month !== state.month) turnTo(state, month);
  state.selectedDay = day;
  state.openDay = day;
  state.touchedDay = null;
}

export const calendarSlice = createSlice({
  name: "calendar",
  initialState,
  reducers: {
    showMonth: (state, { payload }: PayloadAction<MonthKey>) => turnTo(state, payload),
    stepMonth: (state, { payload }: PayloadAction<1 | -1>) =>
      turnTo(state, addMonths(state.month, payload)),
    showToday: (state) => {
      turnTo(state, monthKeyOf(state.today));
      state.selectedDay = state.today;
    },
    selectDay: (state, { payload }: PayloadAction<DateKey>) => {
      state.selectedDay = payload;
    },
    touchDay: (state, { payload }: PayloadAction<DateKey>) => {
      state.touchedDay = payload;
    },
    openDay: (state, { payload }: PayloadAction<DateKey>) => openOn(state, payload),
    stepDay: (state, { payload }: PayloadAction<1 | -1>) => {
      if (state.openDay !== null) openOn(state, addDays(state.openDay, payload));
    },
    closeDay: (state) => {
      state.openDay = null;
    },
    toggleSpotlight: (state, { payload }: PayloadAction<string>) => {
      state.spotlightId = state.spotlightId === payload ? null : payload;
    },
    togglePhotos: (state) => {
      state.showsPhotos = !state.showsPhotos;
    },
    endArrival: (state) => {
      state.arrival = null;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(ticked, (state, { payload }) => {
        const today = dateKeyOf(payload);
        if (today === state.today) return;
        // Somebody who is reading another month, or a day's sheet, keeps their page.
        const follows = state.month === monthKeyOf(state.today) && state.openDay === null;
        state.today = today;
        state.selectedDay = today;
        if (follows) {
          state.month = monthKeyOf(today);
          state.leaderId = state.spotlightId;
        }
      })
      .addCase(meetupSaved, (state, { payload: { startAt, friendIds } }) => {
        const day = dateKeyOf(startAt);
        if (state.openDay !== null) openOn(state, day);
        state.arrival = { day, friendIds: [...friendIds] };
      });
  },
});

export const {
  showMonth,
  stepMonth,
  showToday,
  selectDay,
  touchDay,
  openDay,
  stepDay,
  closeDay,
  toggleSpotlight,
  togglePhotos,
  endArrival,
} = calendarSlice.actions;

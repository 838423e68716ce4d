import type { Device } from "@meetup/diary";
import { wallTimeAt, type WallTime } from "@meetup/model";
import { createSlice, type Dispatch, type PayloadAction } from "@reduxjs/toolkit";
import { onForeground } from "../../device/lifecycle/foreground";

const MINUTE_MS = 60_000;

export const clockSlice = createSlice({
  name: "now",
  initialState: (): WallTime => "",
  reducers: { ticked: (_now, { payload }: PayloadAction<WallTime>) => payload },
});

export const { ticked } = clockSlice.actions;

/** The one clock that screens follow: it ticks on each minute and on return to the foreground. */
export function runClock(
  dispatch: Dispatch,
  { clock, timeZone }: Pick<Device, "clock" | "timeZone">,
  onNewZone: () => void,
): () => void {
  let lastZone = timeZone();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    const instant = clock();
    const zone = timeZone();
    dispatch(ticked(wallTimeAt(instant, zone)));
    if (zone !== lastZone) onNewZone();
    lastZone = zone;
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (instant % MINUTE_MS));
  }
  tick();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

import { openDiary, type Diary } from "@meetup/diary";
import { createDevice } from "../device/device";
import { loadFonts } from "../device/fonts";
import { onBackground, onForeground } from "../device/foreground";
import { clearPhotoCache, markPhotoCacheStale } from "../device/photos/photo-cache";
import { STORAGE } from "../device/storage-place";
import { tidyBackups } from "../state/backup-jobs";
import { cache } from "../state/cache";
import { runClock } from "../state/clock";
import { readCalendarAhead } from "../state/queries/calendar";
import { createStore, type AppStore } from "../state/store";
import type { Catalogue } from "../text/catalogue";
import { edition } from "./edition";
import { readUnfinished, type EditorRoute } from "./unfinished";

/** An open diary and everything that runs beside it. */
export interface Launch {
  diary: Diary;
  store: AppStore;
  unfinished: EditorRoute[];
  close(): Promise<void>;
}

// By then the calendar is on screen.
const HOUSEKEEPING_DELAY_MS = 1000;

/** Throws an `OpenError` if the database can't be used. */
export async function launch(text: Catalogue): Promise<Launch> {
  const device = createDevice(STORAGE, text);
  markPhotoCacheStale();
  const [diary] = await Promise.all([openDiary(device), loadFonts()]);
  await edition.prepare?.(diary, device);

  const store = createStore(diary);
  const settleReminders = (): void => void diary.reminders.settle();
  const stopClock = runClock(store.dispatch, device, settleReminders);
  const [unfinished] = await Promise.all([
    readUnfinished(diary).catch(() => []),
    store.dispatch(readCalendarAhead()),
  ]);
  const stopSettling = onForeground(settleReminders);
  const stopDiscarding = onBackground(diary.drafts.retryDiscards);
  const housekeeping = setTimeout(() => {
    settleReminders();
    diary.sweep().catch(() => undefined);
    tidyBackups(diary);
    clearPhotoCache();
  }, HOUSEKEEPING_DELAY_MS);

  return {
    diary,
    store,
    unfinished,
    close: () => {
      stopClock();
      stopSettling();
      stopDiscarding();
      clearTimeout(housekeeping);
      store.dispatch(cache.util.resetApiState());
      return diary.close();
    },
  };
}

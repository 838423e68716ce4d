import { eraseClosedDiary, openDiary, setDiaryAside, type Diary } from "@meetup/diary";
import { createDevice } from "../device/device";
import { forgetFailures, noting } from "../device/failures/failure-log";
import { loadFonts } from "../device/fonts";
import { onBackground, onForeground } from "../device/foreground";
import { untilHostIsReady } from "../device/host";
import { clearPhotoCache, markPhotoCacheStale } from "../device/photos/photo-cache";
import { openReminderChannel } from "../device/reminders/reminder-channel";
import { STORAGE } from "../device/storage-place";
import { tidyBackups } from "../state/backup-jobs";
import { runClock } from "../state/clock";
import { readCalendarAhead } from "../state/queries/calendar";
import { tablesChanged } from "../state/revisions";
import { createStore, type AppStore } from "../state/store";
import type { Catalogue } from "../text/catalogue";
import { edition } from "./edition";
import { readUnfinished, type EditorRoute } from "./unfinished";

/** An open diary and everything that runs beside it. */
export interface Launch {
  diary: Diary;
  store: AppStore;
  unfinished: EditorRoute[];
  /** For when the language changes. */
  reword(text: Catalogue): void;
  close(): Promise<void>;
}

/** The last two deal with a damaged diary first. */
export type Intent = "open" | "repair" | "erase";

// By then the calendar is on screen.
const HOUSEKEEPING_DELAY_MS = 1000;

/** Throws an `OpenError` if the database can't be used. */
export async function launch(firstText: Catalogue, intent: Intent): Promise<Launch> {
  await untilHostIsReady();
  let text = firstText;
  const device = createDevice(STORAGE, () => text);
  markPhotoCacheStale();
  if (intent === "repair") await setDiaryAside(device);
  if (intent === "erase") await eraseClosedDiary(device).then(forgetFailures);
  const [diary] = await Promise.all([openDiary(device), loadFonts()]);
  await edition.prepare?.(diary, device);

  const store = createStore(diary);
  const settleReminders = (): void => void diary.reminders.settle();
  const stopClock = runClock(store.dispatch, device, settleReminders);
  const [unfinished] = await Promise.all([
    readUnfinished(diary).catch(noting("launch")),
    store.dispatch(readCalendarAhead()),
  ]);
  const stopSettling = onForeground(settleReminders);
  const stopDiscarding = onBackground(diary.drafts.retryDiscards);
  function wordReminders(): void {
    settleReminders();
    openReminderChannel(text.reminders.channel).catch(noting("reminders"));
  }
  const housekeeping = setTimeout(() => {
    wordReminders();
    diary.sweep().catch(noting("sweep"));
    tidyBackups(diary);
    clearPhotoCache();
  }, HOUSEKEEPING_DELAY_MS);

  return {
    diary,
    store,
    unfinished: unfinished ?? [],
    reword: (next) => {
      if (next === text) return;
      text = next;
      // A search goes by the purposes' names.
      store.dispatch(tablesChanged(["purposes"]));
      wordReminders();
    },
    close: () => {
      stopClock();
      stopSettling();
      stopDiscarding();
      clearTimeout(housekeeping);
      return diary.close();
    },
  };
}

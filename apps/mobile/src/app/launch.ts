import { eraseClosedDiary, openDiary, setDiaryAside, type Diary } from "@meetup/diary";
import { createDevice } from "../device/device";
import { forgetFailures, noting } from "../device/failures/failure-log";
import { loadFonts } from "../device/lifecycle/fonts";
import { onBackground, onForeground } from "../device/lifecycle/foreground";
import { untilHostIsReady } from "../device/lifecycle/host";
import { onIdle } from "../device/lifecycle/idle";
import { clearPhotoCache, markPhotoCacheStale } from "../device/photos/photo-cache";
import { openReminderChannel } from "../device/reminders/reminder-channel";
import { createDatabaseFiles } from "../device/storage/database-files";
import { STORAGE } from "../device/storage/storage-place";
import { tablesChanged } from "../state/cache/revisions";
import { tidyBackups } from "../state/jobs/backup-jobs";
import { copyWhenIdle } from "../state/jobs/copy-when-idle";
import { cancelJob } from "../state/jobs/run-job";
import { backupNudge } from "../state/queries/backups";
import { readCalendarAhead } from "../state/queries/calendar";
import { runClock } from "../state/slices/clock";
import { showNotice } from "../state/slices/notice";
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
  /** Cancels the job that is running, and waits for it. */
  close(): Promise<void>;
}

/** What to do before the diary opens, as its database can be replaced only while it is closed. */
export type Intent = "open" | "repair" | "retryRepair" | "skipRepair" | "erase";

const REPAIR_CHOICES: { [Key in Intent]?: "retry" | "skip" } = {
  retryRepair: "retry",
  skipRepair: "skip",
};

// By then the calendar is on screen.
const HOUSEKEEPING_DELAY_MS = 1000;

/** From here on, the next launch erases the diary even if the app is killed while it closes. */
export async function markForErasing(): Promise<void> {
  await createDatabaseFiles(STORAGE.name).eraseMark.set().catch(noting("erase"));
}

/** Throws an `OpenError` if the database can't be used. */
export async function launch(firstText: Catalogue, intent: Intent): Promise<Launch> {
  await untilHostIsReady();
  let text = firstText;
  const device = createDevice(STORAGE, () => text);
  markPhotoCacheStale();
  if (intent === "repair") await setDiaryAside(device);
  if (intent === "erase") await eraseClosedDiary(device).then(forgetFailures);
  const [opened] = await Promise.all([openDiary(device, REPAIR_CHOICES[intent]), loadFonts()]);
  const diary = intent === "erase" ? opened : await edition.prepare(opened, device);

  const store = createStore(diary);
  if (intent === "erase") store.dispatch(showNotice("erased"));
  const settleReminders = (): void => void diary.reminders.settle();
  const stopClock = runClock(store.dispatch, device, settleReminders);
  const [unfinished] = await Promise.all([
    readUnfinished(diary).catch(noting("launch")),
    store.dispatch(readCalendarAhead()),
    store.dispatch(backupNudge.fetch()),
  ]);
  const stopSettling = onForeground(settleReminders);
  const stopDiscarding = onBackground(diary.drafts.retryDiscards);
  const stopCopying = copyWhenIdle(diary, store);
  const stopScrubbing = onIdle((signal) => void diary.scrub({ signal }));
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
      stopCopying();
      stopScrubbing();
      clearTimeout(housekeeping);
      store.dispatch(cancelJob());
      return diary.close();
    },
  };
}

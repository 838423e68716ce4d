import type { DiaryRecords } from "./records/diary-records.ts";
import type { Profile } from "./records/profile.ts";

/** All of a diary that travels between devices. Drafts and reminders stay behind. */
export interface DiaryContents extends DiaryRecords {
  profile: Profile;
}

import type { Profile } from "./records/profile.ts";
import type { DiaryRecords } from "./views.ts";

/** All of a diary that travels between devices. Drafts and reminders stay behind. */
export interface DiaryContents extends DiaryRecords {
  profile: Profile;
}

import { applyMeetupEdit, openEdit, type MeetupDraft } from "@meetup/model";
import type { Diary } from "../src/diary.ts";
import { DRAFT } from "./small-diary.ts";

/** What a meetup's editor shows when it opens on its stored draft. */
export async function reopenDraft(diary: Diary, id: string): Promise<MeetupDraft> {
  const { stored, choices } = await diary.meetups.forEditor(id);
  const { base, ...form } = (await diary.drafts.get(id)) ?? {};
  const start = stored ?? DRAFT;
  return applyMeetupEdit(openEdit(start, stored !== null, { base, form }), start, choices);
}

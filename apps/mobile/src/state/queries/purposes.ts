import type { PurposeDraft } from "@meetup/model";
import { defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";
import { writeWithUndo } from "../cache/write-with-undo";

export const usePurposesQuery = defineRead(["purposes"], (diary) => diary.purposes.list()).use;

export const savePurpose = (purpose: PurposeDraft): Write =>
  write(["purposes"], (diary) => diary.purposes.save(purpose));

export const deletePurpose = (id: string): Write =>
  writeWithUndo("purposeDeleted", ["purposes", "meetups"], (diary) => diary.purposes.delete(id));

import { z } from "zod";
import { COLOR_COUNT, FACE_COUNT, TEXT_LIMITS } from "../limits.ts";
import { cleanLine, cleanMemo, countCharacters } from "../text.ts";
import { FIRST_YEAR, LAST_YEAR, yearOf } from "../wall-time.ts";

// A rule's message is a `Problem` code; the app's string catalogue words it.

function within(limit: number): (text: string) => boolean {
  return (text) => text.length <= limit || countCharacters(text) <= limit;
}

function line(limit: number): z.ZodString {
  return z.string().overwrite(cleanLine).refine(within(limit), "tooLong");
}

function lines(limit: number): z.ZodString {
  return z.string().overwrite(cleanMemo).refine(within(limit), "tooLong");
}

export const idField = z.guid();
export const timestampField = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((time) => new Date(time).toISOString());

export const nameField = line(TEXT_LIMITS.name).min(1, "required");
export const labelField = line(TEXT_LIMITS.label).min(1, "required");
export const placeField = line(TEXT_LIMITS.place);
export const memoField = lines(TEXT_LIMITS.memo);
export const noteField = lines(TEXT_LIMITS.note);

export const colorField = z
  .int()
  .min(0)
  .max(COLOR_COUNT - 1);
export const faceField = z
  .int()
  .min(0)
  .max(FACE_COUNT - 1);

export const dateField = z
  .string()
  .min(1, "required")
  .regex(z.regexes.date, "invalid")
  .refine((date) => yearOf(date) >= FIRST_YEAR && yearOf(date) <= LAST_YEAR, "outOfRange");

export const timeField = z
  .string()
  .min(1, "required")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "invalid");

export const wallTimeField = z
  .string()
  .refine(
    (time) =>
      time[10] === "T" &&
      dateField.safeParse(time.slice(0, 10)).success &&
      timeField.safeParse(time.slice(11)).success,
    "invalid",
  );

import { z } from "zod/mini";
import { COLOR_COUNT, FACE_COUNT, TEXT_LIMITS } from "../limits.ts";
import { cleanLine, cleanMemo, isLongerThan } from "../text.ts";
import { FIRST_YEAR, LAST_YEAR, yearOf } from "../wall-time.ts";

// A rule's message is a `Problem` code; the app's string catalogue words it.

export const required = z.minLength(1, "required");

function within(limit: number): z.core.$ZodCheck<string> {
  return z.refine((text) => !isLongerThan(text, limit), "tooLong");
}

function line(limit: number): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(cleanLine), within(limit));
}

function lines(limit: number): z.ZodMiniString<string> {
  return z.string().check(z.overwrite(cleanMemo), within(limit));
}

export const idField = z.guid();
export const timestampField = z.iso
  .datetime({ offset: true, abort: true })
  .check(z.overwrite((time) => new Date(time).toISOString()));

export const nameField = line(TEXT_LIMITS.name).check(required);
export const labelField = line(TEXT_LIMITS.label).check(required);
export const placeField = line(TEXT_LIMITS.place);
export const memoField = lines(TEXT_LIMITS.memo);
export const noteField = lines(TEXT_LIMITS.note);

export const colorField = z.int().check(z.gte(0), z.lt(COLOR_COUNT));
export const faceField = z.int().check(z.gte(0), z.lt(FACE_COUNT));

export const dateField = z.string().check(
  required,
  z.regex(z.regexes.date, "invalid"),
  z.refine((date) => yearOf(date) >= FIRST_YEAR && yearOf(date) <= LAST_YEAR, "outOfRange"),
);

export const timeField = z
  .string()
  .check(required, z.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "invalid"));

export const wallTimeField = z
  .string()
  .check(
    z.refine(
      (time) =>
        time[10] === "T" &&
        dateField.safeParse(time.slice(0, 10)).success &&
        timeField.safeParse(time.slice(11)).success,
      "invalid",
    ),
  );

import { causesOf } from "@meetup/storage";
import { z } from "zod/mini";

const LONGEST_MESSAGE = 200;

/** The ways in which a message names a record or a file, in the order in which they are cut. */
const USERS_WORDS = [
  // In quotes or as JSON, and the same in a message that was cut short.
  /(["`“„«「{[]|(?<!\p{L})['‘]).*(["`”“»」}\]]|['’](?!\p{L}))/su,
  /(["`“„«「{[]|(?<!\p{L})['‘]).*/su,
  // As a path, or as a bare file name with the clause that leads to it.
  /(?<!\S)(?!I\/O)\S*\/.*/s,
  /[^:]+\.(?:jpe?g|png|hei[cf]|webp|gif|zip|[ct]sv|txt|ics|daylio)\b/gi,
];

const codesSchema = z.object({
  code: z.catch(z.optional(z.string()), undefined),
  problem: z.catch(z.optional(z.object({ cause: z.string() })), undefined),
});

function describe(error: unknown): string {
  if (!(error instanceof Error)) return `A thrown ${typeof error}`;
  if (error instanceof z.core.$ZodError) {
    return `Invalid ${error.issues.map(({ path, code }) => `${path.join(".")} (${code})`)[0]}`;
  }
  const { code, problem } = codesSchema.parse(error);
  const message = USERS_WORDS.reduce(
    (rest, words) => rest.replace(words, "…"),
    error.message,
  ).replace(/\s+/g, " ");
  const name = [error.name, code, problem?.cause].filter(Boolean).join(" ");
  return `${name}: ${message.slice(0, LONGEST_MESSAGE)}`;
}

/** An error and each of its causes, a line for each, without anything that the user wrote. */
export function describeFailure(error: unknown): string {
  return causesOf(error).map(describe).join("\n");
}

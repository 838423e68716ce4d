import { causesOf } from "@meetup/storage";
import { z } from "zod/mini";

const LONGEST_MESSAGE = 200;

// Where a message names a record or a file, it does so in quotes, as JSON or as a path.
const QUOTED = /(["“„«「{[]|(?<!\p{L})['‘]).*(["”“»」}\]]|['’](?!\p{L}))/su;
const PATH = /(?<!\S)(?!I\/O)\S*\/.*/s;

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
  const message = error.message.replace(QUOTED, "…").replace(PATH, "…").replace(/\s+/g, " ");
  const name = [error.name, code, problem?.cause].filter(Boolean).join(" ");
  return `${name}: ${message.slice(0, LONGEST_MESSAGE)}`;
}

/** An error and each of its causes, a line for each, without anything that the user wrote. */
export function describeFailure(error: unknown): string {
  return causesOf(error).map(describe).join("\n");
}

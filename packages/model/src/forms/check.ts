import type { z } from "zod/mini";

const PROBLEMS = ["required", "tooLong", "tooMany", "invalid", "outOfRange", "duplicate"] as const;

export type Problem = (typeof PROBLEMS)[number];
export type Problems<Draft> = Partial<Record<keyof Draft, Problem>>;
export type Checked<Draft, Value = Draft> =
  | { ok: true; value: Value }
  | { ok: false; problems: Problems<Draft> };

/** The clean value of a form, or the first problem of each field. */
export function checkForm<Draft extends object, Value>(
  schema: z.ZodMiniType<Value>,
  draft: Draft,
): Checked<Draft, Value> {
  const result = schema.safeParse(draft);
  if (result.success) return { ok: true, value: result.data };

  const problems: Problems<Draft> = {};
  for (const field in draft) {
    const issue = result.error.issues.find(({ path }) => path[0] === field);
    if (issue) problems[field] = PROBLEMS.find((code) => code === issue.message) ?? "invalid";
  }
  return { ok: false, problems };
}

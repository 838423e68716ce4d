import { WriteError } from "@meetup/storage";
import type { z } from "zod/mini";

/** The clean form of what is about to be stored. Whatever a backup could not carry is refused. */
export function valid<Value>(schema: z.ZodMiniType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new WriteError(result.error);
  return result.data;
}

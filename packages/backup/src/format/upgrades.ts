import { z } from "zod/mini";

type Json = Record<string, unknown>;

const objectSchema = z.record(z.string(), z.unknown());

/** Anything but a record, or a list of them, is left for validation to name. */
function withFields(value: unknown, fields: Json): unknown {
  if (Array.isArray(value)) return value.map((item: unknown) => withFields(item, fields));
  const { data: record } = objectSchema.safeParse(value);
  return record ? { ...record, ...fields } : value;
}

/** Step n takes a `diary.json` from format n to format n + 1. Append only. */
const UPGRADES: readonly ((json: Json) => Json)[] = [
  (json) => ({
    ...json,
    profile: withFields(json.profile, { showsMemories: true }),
    friends: withFields(json.friends, { note: "", archivedAt: null, restedOn: null }),
    friendMerges: [],
  }),
  (json) => ({ ...json, friends: withFields(json.friends, { birthday: null }), origins: [] }),
];

export const BACKUP_FORMAT = UPGRADES.length + 1;

/** Runs before validation, so that today's rules never meet an earlier format. */
export function upgradeJson(json: Json, format: number): Json {
  return UPGRADES.slice(format - 1).reduce((upgraded, step) => step(upgraded), json);
}

// What the diary remembers of earlier imports and restores.

import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { groupBy } from "../group-by.ts";
import type { Origin } from "../records/origin.ts";
import { remember } from "../remember.ts";

const SALT_LENGTH = 12;
const DIGEST_BYTES = 8;
// Each salt costs a digest at every look-up, and a damaged file could hold thousands.
const MOST_SALTS = 8;

export const saltOf = ({ digest }: Origin): string => digest.slice(0, SALT_LENGTH);

export interface OriginIndex {
  all: readonly Origin[];
  /** One for each salt under which it is remembered. */
  recall(kind: Origin["kind"], key: string): Origin[];
  /** The records to store, so that `key` is remembered as this record and no other. */
  note(kind: Origin["kind"], key: string, recordId: string): Origin[];
}

/**
 * Each digest carries its salt, so those of two diaries stand side by side after a restore. New ones
 * get the commonest salt, and the very first gets the end of its record's random id.
 */
export function indexOrigins(all: readonly Origin[]): OriginIndex {
  const byDigest = new Map(all.map((origin) => [origin.digest, origin]));
  const salts = [...groupBy(all, saltOf)]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_SALTS)
    .map(([salt]) => salt);
  const encoder = new TextEncoder();
  const digestOf = (salt: string, text: string): string =>
    salt + bytesToHex(sha256(encoder.encode(salt + text)).slice(0, DIGEST_BYTES));
  const digestsOf = remember((text: string) => salts.map((salt) => digestOf(salt, text)));
  let firstSalt: string | undefined;

  const recall: OriginIndex["recall"] = (kind, key) =>
    salts.length === 0 ? [] : digestsOf(kind + key).flatMap((each) => byDigest.get(each) ?? []);

  function digestsToWrite(kind: Origin["kind"], key: string, recordId: string): string[] {
    if (salts.length === 0) {
      return [digestOf((firstSalt ??= recordId.slice(-SALT_LENGTH).toLowerCase()), kind + key)];
    }
    const earlier = recall(kind, key).map(({ digest }) => digest);
    return earlier.length > 0 ? earlier : digestsOf(kind + key).slice(0, 1);
  }

  return {
    all,
    recall,
    note: (kind, key, recordId) =>
      digestsToWrite(kind, key, recordId).map((digest) => ({
        digest,
        kind,
        recordId,
        friendIds: "",
        roughAsOf: null,
        gist: "",
      })),
  };
}

/** The record that `key` was taken for, if it is among `records`. */
export function recallAmong<Item>(
  origins: OriginIndex,
  kind: Origin["kind"],
  key: string,
  records: ReadonlyMap<string, Item>,
): Item | undefined {
  const origin = origins.recall(kind, key).find(({ recordId }) => records.has(recordId));
  return origin && records.get(origin.recordId);
}

import type { CopyJob } from "./copy-job.ts";
import type { Ledger } from "./ledger.ts";

const HOUR_MS = 3_600_000;
export const HOLD_MS = 30 * 24 * HOUR_MS;
/** A deletion is large if it takes this many records, or this share of them. */
const LARGE_DELETION = { records: 20, share: 0.25 };

/** People delete one thing at a time, so the steps are added up from these records. */
export function fullestRecords({ sizes }: Ledger): string | undefined {
  const most = Math.max(...Object.values(sizes));
  return Object.keys(sizes)
    .filter((name) => sizes[name] === most)
    .at(-1);
}

export function isHeld(
  { ledger: { heldUntil, undoable }, madeAt }: CopyJob,
  name: string,
): boolean {
  const until = Math.max(heldUntil[name] ?? 0, undoable?.name === name ? undoable.until : 0);
  return until > Date.parse(madeAt);
}

/** The fullest records may lack what was logged after them, so the latest large ones stay too. */
function beforeLargeDeletion(ledger: Ledger, size: number): string[] {
  const [latest] =
    Object.entries(ledger.sizes)
      .filter(
        ([, was]) => was - size >= Math.min(LARGE_DELETION.records, was * LARGE_DELETION.share),
      )
      .at(-1) ?? [];
  return latest ? [latest, fullestRecords(ledger) ?? latest] : [];
}

/** For new records called `name`: keeps the ones from before a repair or a deletion. */
export async function holdEarlierRecords(
  job: CopyJob,
  name: string,
  serial: number,
): Promise<void> {
  const { tree, installation, ledger, database, madeAt, contents } = job;
  const { friends, meetups, meetupFriends, photos } = contents;
  const size = friends.length + meetups.length + meetupFriends.length + photos.length;
  const now = Date.parse(madeAt);
  for (const known of Object.keys(ledger.sizes))
    if (!(await tree.find([installation], known))) delete ledger.sizes[known];

  const { last } = ledger;
  const hasLostPhoto = Object.values(ledger.lastNamedIn).includes(serial - 1);
  if (last && (hasLostPhoto || size < (ledger.sizes[last.name] ?? 0)))
    ledger.undoable = { name: last.name, until: now + HOUR_MS };

  const held = beforeLargeDeletion(ledger, size);
  if (last && last.database !== database) held.push(last.name);
  for (const earlier of held) ledger.heldUntil[earlier] = now + HOLD_MS;
  if (held.length > 0) ledger.sizes = {};
  ledger.sizes[name] = size;
}

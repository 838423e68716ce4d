// The phone's storage: a real temporary folder, new for each test, that outlives a restart.
import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";

const PLENTY = 8e9;

const root = mkdtempSync(join(tmpdir(), "meetup-phone-"));
let install = 0;
let capacity = Infinity;

const container = () => join(root, `install-${install}`);

const bytesUsed = (): number =>
  disk.list(root).reduce((sum, name) => sum + statSync(join(root, name)).size, 0);

export const disk = {
  documents: () => join(container(), "Documents"),
  cache: () => join(container(), "Caches"),
  /** The user's own files, outside the app, which it reaches only through a picker. */
  shared: () => join(root, "Shared"),

  /** The bytes that can still be written. Deleting a file makes room. */
  room: () => (capacity === Infinity ? PLENTY : Math.max(0, capacity - bytesUsed())),
  leaveRoom: (bytes: number) => void (capacity = bytesUsed() + bytes),
  get full() {
    return disk.room() === 0;
  },
  set full(isFull: boolean) {
    capacity = isFull ? bytesUsed() : Infinity;
  },

  /** The files at any depth under a folder, relative to it. */
  list: (dir: string) =>
    readdirSync(dir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => relative(dir, join(entry.parentPath, entry.name)))
      .sort(),

  /** Gives the app's folders a new path, as iOS does at an update. Kill the app first. */
  moveApp() {
    const before = container();
    install++;
    renameSync(before, container());
  },
};

const wipe = () => rmSync(root, { recursive: true, force: true });

beforeEach(() => {
  wipe();
  disk.full = false;
  for (const dir of [disk.documents(), disk.cache(), disk.shared()])
    mkdirSync(dir, { recursive: true });
});
afterAll(wipe);

import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { basename, join, relative } from "node:path";

const EXPO_FOLDERS = ["_expo", "assets"];

/**
 * Moves every file of a web export to its top folder. Many hosts hide `.pnpm/` or `_expo/`, and
 * SQLite's worker looks for its WebAssembly from its own folder. The names hold a hash, so none clash.
 */
export async function flattenSite(dir: string): Promise<void> {
  const entries = await readdir(dir, { recursive: true, withFileTypes: true });
  const paths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => relative(dir, join(entry.parentPath, entry.name)));
  const nested = paths.filter((path) => path !== basename(path));

  for (const path of paths.filter((candidate) => /\.(html|js)$/.test(candidate))) {
    let text = await readFile(join(dir, path), "utf8");
    for (const moved of nested) text = text.replaceAll(moved, basename(moved));
    await writeFile(join(dir, path), text);
  }
  for (const path of nested) await rename(join(dir, path), join(dir, basename(path)));
  for (const folder of EXPO_FOLDERS) await rm(join(dir, folder), { recursive: true, force: true });
}

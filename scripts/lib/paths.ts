import { join } from "node:path";

export const rootDir = join(import.meta.dirname, "..", "..");
export const appDir = join(rootDir, "apps", "mobile");
export const cacheDir = join(rootDir, ".cache");

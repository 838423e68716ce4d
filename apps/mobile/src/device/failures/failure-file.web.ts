import { STORAGE } from "../storage/storage-place";

const KEY = `${STORAGE.name}-failures`;

export function readFailureFile(): string {
  return localStorage.getItem(KEY) ?? "";
}

export async function writeFailureFile(contents: string): Promise<void> {
  if (contents === "") localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, contents);
}

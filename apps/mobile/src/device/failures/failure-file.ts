import { File, Paths } from "expo-file-system";
import { deleteIfThere } from "../storage/files";
import { STORAGE } from "../storage/storage-place";

const file = (): File => new File(Paths.document, `${STORAGE.name}-failures.txt`);

export function readFailureFile(): string {
  return file().exists ? file().textSync() : "";
}

export async function writeFailureFile(contents: string): Promise<void> {
  if (contents === "") deleteIfThere(file());
  else await file().write(contents);
}

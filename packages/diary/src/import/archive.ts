import { filesIn, ZipError, type FileSource } from "@meetup/files";
import { ImportError, type ZippedFile } from "@meetup/import";

function asImportError(error: unknown): never {
  const cause = error instanceof ZipError ? error.problem.cause : "damaged";
  if (cause === "archiveTooLarge") throw new ImportError({ cause: "tooLarge" }, error);
  throw new ImportError({ cause: cause === "unreadable" ? cause : "damaged" }, error);
}

/** The ZIP reader, with an import's errors. */
export async function* zippedFiles(source: FileSource): AsyncGenerator<ZippedFile> {
  try {
    for await (const { name, size, read } of filesIn(source)) {
      yield { name, size, read: () => read().catch(asImportError) };
    }
  } catch (error) {
    asImportError(error);
  }
}

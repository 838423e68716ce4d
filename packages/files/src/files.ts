export interface StoredFile {
  fileUri: string;
  /** Epoch milliseconds. */
  writtenAt: number;
}

/** Photo files, by their `fileUri`. */
export interface PhotoFiles {
  list(): Promise<StoredFile[]>;
  /** Null for a missing file. */
  read(fileUri: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** The file appears whole or not at all. */
  write(fileUri: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** A missing file is no error. */
  remove(fileUri: string): Promise<void>;
}

/** A new file, written from front to back. */
export interface FileSink {
  write(bytes: Uint8Array): Promise<void>;
  /** Only now may the file look complete. */
  finish(): Promise<void>;
  /** Removes what was written. */
  discard(): Promise<void>;
}

/** An open file. It gets one read at a time, never past its end. */
export interface FileSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

// The layouts in this folder are those of https://sqlite.org/fileformat2.html

/** A file that is read in parts, as it may not fit in memory. */
export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

/** SQLite's default on every platform. The header that says so may be the part that is lost. */
export const PAGE_BYTES = 4096;

export const viewOf = ({ buffer, byteOffset, length }: Uint8Array): DataView =>
  new DataView(buffer, byteOffset, length);

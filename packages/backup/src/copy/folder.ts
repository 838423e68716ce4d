/** A folder that the user picked, or one inside it. Nothing in it can be renamed. */
export interface Folder {
  name: string;
  /** Throws if the folder is out of reach. On Android each entry costs a call to another app. */
  list(): Promise<Listing>;
  /** These two take a name that is not in use. A failure may leave part of the file behind. */
  addFolder(name: string): Promise<Folder>;
  addFile(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<FolderFile>;
}

export interface Listing {
  files: FolderFile[];
  folders: Folder[];
}

export interface FolderFile {
  name: string;
  size(): Promise<number>;
  read(): Promise<Uint8Array<ArrayBuffer>>;
  remove(): Promise<void>;
}

/** Where one diary keeps its things. Two diaries with different values never meet. */
export interface StoragePlace {
  name: string;
  photoRoot: readonly string[];
  /** Nobody needs to be told to back it up. */
  isSample?: boolean;
}

/** The real diary. For `npm run demo`, the bundler takes the .demo twin of this file. */
export const STORAGE: StoragePlace = { name: "diary", photoRoot: [] };

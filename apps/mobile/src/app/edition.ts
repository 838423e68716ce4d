import type { Device, Diary } from "@meetup/diary";
import type { StoragePlace } from "../device/device";

export interface Edition {
  storage: StoragePlace;
  /** Runs after the diary opens and before anything is drawn. */
  prepare?(diary: Diary, device: Device): Promise<void>;
}

/** The real diary. For `npm run demo`, the bundler takes edition.demo.ts in place of this file. */
export const edition: Edition = { storage: { name: "diary", photoRoot: [] } };

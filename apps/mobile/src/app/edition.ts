import type { Device, Diary } from "@meetup/diary";

export interface Edition {
  /** Runs after the diary opens and before anything is drawn. Resolves to the diary to show. */
  prepare(diary: Diary, device: Device): Promise<Diary>;
}

/** The real diary. For `npm run demo`, the bundler takes edition.demo.ts in place of this file. */
export const edition: Edition = { prepare: async (diary) => diary };

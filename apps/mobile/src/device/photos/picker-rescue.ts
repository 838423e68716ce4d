import type { PickedPhoto } from "@meetup/diary";

/** iOS shows its picker inside the app, and always answers. */
export const withRescue = (pick: () => Promise<PickedPhoto[]>): Promise<PickedPhoto[]> => pick();

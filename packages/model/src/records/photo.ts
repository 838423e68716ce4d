import { z } from "zod";
import { photoFileUri } from "../photo-names.ts";
import { idField } from "./fields.ts";

export const photoSchema = z.object({
  id: idField,
  meetupId: idField,
  /** Relative to the app's document directory, whose own path changes between installs. */
  fileUri: z.string().min(1),
  width: z.int().positive(),
  height: z.int().positive(),
  order: z.int().min(0),
});

/** A stored image on its own; a list of them gives the order. */
export const photoFileSchema = photoSchema.omit({ meetupId: true, order: true });

/** Whether the file's name is the one that its id gives. */
export const isNamedById = ({ id, fileUri }: PhotoFile): boolean =>
  fileUri === photoFileUri(id, fileUri.endsWith(".png") ? "png" : "jpg");

export type Photo = z.infer<typeof photoSchema>;
export type PhotoFile = z.infer<typeof photoFileSchema>;

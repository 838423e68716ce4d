import { z } from "zod/mini";
import { photoFileUri } from "../photo-names.ts";
import { idField } from "./fields.ts";

export const photoSchema = z.object({
  id: idField,
  meetupId: idField,
  /** Relative to the app's document directory, whose own path changes between installs. */
  fileUri: z.string().check(z.minLength(1)),
  width: z.int().check(z.positive()),
  height: z.int().check(z.positive()),
  order: z.int().check(z.gte(0)),
});

/** A stored image on its own; a list of them gives the order. */
export const photoFileSchema = z.omit(photoSchema, { meetupId: true, order: true });

/** Whether the file's name is the one that its id gives. */
export const isNamedById = ({ id, fileUri }: PhotoFile): boolean =>
  fileUri === photoFileUri(id, fileUri.endsWith(".png") ? "png" : "jpg");

export type Photo = z.infer<typeof photoSchema>;
export type PhotoFile = z.infer<typeof photoFileSchema>;

import { z } from "zod";
import { colorField, faceField, idField, nameField, timestampField } from "./fields.ts";

export const friendSchema = z.object({
  id: idField,
  name: nameField,
  colorIndex: colorField,
  faceIndex: faceField,
  createdAt: timestampField,
  updatedAt: timestampField,
});

export type Friend = z.infer<typeof friendSchema>;

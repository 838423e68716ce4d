import { z } from "zod/mini";
import { idField, labelField } from "./fields.ts";

export const purposeSchema = z.object({
  id: idField,
  label: labelField,
  builtIn: z.boolean(),
  sortOrder: z.int(),
});

export type Purpose = z.infer<typeof purposeSchema>;

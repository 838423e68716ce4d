import { purposeSchema } from "@meetup/model";
import type { Repository } from "@meetup/storage";
import { z } from "zod/mini";
import type { Context } from "./context.ts";
import type { Undo, UndoOffer } from "./undo.ts";
import { valid } from "./valid.ts";

export interface Purposes extends Omit<Repository["purposes"], "delete"> {
  delete(id: string): Promise<UndoOffer>;
}

export function createPurposes({ repository: { purposes } }: Context, undo: Undo): Purposes {
  return {
    ...purposes,
    save: async (purpose) =>
      purposes.save(valid(z.pick(purposeSchema, { id: true, label: true }), purpose)),
    delete: (id) => undo.offer(() => purposes.delete(id)),
  };
}

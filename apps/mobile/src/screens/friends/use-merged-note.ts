import { joinNotes, type CharacterDraft } from "@meetup/model";
import { useEffect, useEffectEvent, useRef } from "react";
import type { Change } from "../../components/form/use-form";

/** A merge made above an open editor adds to the stored note, which that editor's Save must not undo. */
export function useMergedNote(stored: string, change: Change<CharacterDraft>): void {
  const seen = useRef(stored);
  const follow = useEffectEvent(() => {
    const before = seen.current;
    if (stored === before) return;
    seen.current = stored;
    change(({ note = "" }) => ({ note: note === before ? stored : joinNotes(stored, note) }));
  });
  useEffect(() => follow(), [stored]);
}

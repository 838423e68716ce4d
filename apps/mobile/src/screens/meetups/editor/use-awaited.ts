import { useEffect, useRef } from "react";
import { useDiary } from "../../../state/hooks";

/**
 * For "New friend" and "New purpose". The function that it returns gives the id for the other
 * editor to save under, and `choose` is called once the list has it.
 */
export function useAwaited(
  list: readonly { id: string }[],
  choose: (id: string) => void,
  firstId?: string,
): () => string {
  const diary = useDiary();
  const awaitedId = useRef(firstId);
  useEffect(() => {
    const made = list.find(({ id }) => id === awaitedId.current);
    if (!made) return;
    awaitedId.current = undefined;
    choose(made.id);
  }, [list, choose]);

  return () => (awaitedId.current = diary.newId());
}

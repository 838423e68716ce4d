import type { Preferences } from "@meetup/model";
import { startTransition, useOptimistic } from "react";
import { useAppDispatch } from "../../state/hooks";
import { savePreferencesAndReread } from "../../state/queries/profile";

/** Shows a change at once: a switch that waited for the database would spring back first. */
export function usePreferences(
  stored: Preferences,
): [shown: Preferences, change: (changes: Partial<Preferences>) => void] {
  const dispatch = useAppDispatch();
  const [shown, show] = useOptimistic(stored);

  function change(changes: Partial<Preferences>): void {
    startTransition(async () => {
      show((before) => ({ ...before, ...changes }));
      await dispatch(savePreferencesAndReread(changes));
    });
  }

  return [shown, change];
}

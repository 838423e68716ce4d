import { createContext, use } from "react";

export const EraseContext = createContext<(() => void) | null>(null);

/** The result takes every screen away, deletes all data, and starts the app as at its first launch. */
export function useErase(): () => void {
  const erase = use(EraseContext);
  if (!erase) throw new Error("No diary is open");
  return erase;
}

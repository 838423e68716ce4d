/** Listens for Escape. Returns the function that stops listening. */
export function onDismissKey(dismiss: () => void): () => void {
  function listener({ key }: KeyboardEvent): void {
    if (key === "Escape") dismiss();
  }
  document.addEventListener("keydown", listener);
  return () => document.removeEventListener("keydown", listener);
}

import { addBackLayer } from "../back/history.web";

/** Listens for Escape and the browser's Back. Returns the function that stops listening. */
export function onDismissKey(dismiss: () => void): () => void {
  function listener({ key }: KeyboardEvent): void {
    // A dialog takes Escape for itself.
    if (key === "Escape" && !document.querySelector("dialog[open]")) dismiss();
  }
  document.addEventListener("keydown", listener);
  const removeLayer = addBackLayer({ steps: () => 1, goBack: dismiss });
  return () => {
    document.removeEventListener("keydown", listener);
    removeLayer();
  };
}

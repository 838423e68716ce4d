function drop(event: MouseEvent): void {
  if (event instanceof PointerEvent && event.pointerType === "mouse") event.stopPropagation();
}

/** A mouse that ends a drag also clicks whatever the drag began on. */
export function dropClickAfterDrag(): void {
  addEventListener("click", drop, { capture: true, once: true });
  setTimeout(() => removeEventListener("click", drop, { capture: true }));
}

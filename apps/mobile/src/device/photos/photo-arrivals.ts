const listeners = new Set<(fileUri: string) => void>();

/** Hears of each photo file that is written. Returns the function that stops listening. */
export function onPhotoArrived(listener: (fileUri: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function announcePhoto(fileUri: string): void {
  for (const listener of listeners) listener(fileUri);
}

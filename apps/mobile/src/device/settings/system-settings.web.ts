/** A page can't open the browser's settings. It needs none: the file chooser asks no permission. */
export function openSystemSettings(): void {}

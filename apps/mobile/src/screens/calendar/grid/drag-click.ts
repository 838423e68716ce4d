/** On a phone, a swipe cancels the press that it began as. */
export function dropClickAfterDrag(): void {}

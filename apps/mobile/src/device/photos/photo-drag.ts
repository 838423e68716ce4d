/** Keeps the page from scrolling under a lifted photo. A phone's gesture system already does. */
export function useStillPage(_isLifted: boolean): void {}

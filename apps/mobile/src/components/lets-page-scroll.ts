/**
 * Spread into a gesture, so that a browser still scrolls from inside its view.
 * The detector's own prop is not enough: each change to the gesture resets it.
 */
export const LETS_PAGE_SCROLL = { touchAction: "pan-y" } as const;

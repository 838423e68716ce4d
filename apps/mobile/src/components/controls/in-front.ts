import { createContext } from "react";

/** Tells whether this screen is the one in front. The function stays the same, so nothing is redrawn. */
export const InFrontContext = createContext<() => boolean>(() => true);

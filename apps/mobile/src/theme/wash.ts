import type { Look } from "@meetup/model";
import { artOf } from "./character-art";
import { useScheme } from "./theme";

/** The strongest wash of any of the colours on which grey text keeps its contrast, as hex alpha. */
const STRENGTH = { light: "33", dark: "28" };

/** A character's colour, thin enough to lie behind it. */
export const useWash = (look: Look | null): string => artOf(look).color.hex + STRENGTH[useScheme()];

// The pieces of style that many parts share, to be spread into their own.
import { RADIUS, READING_WIDTH, type Palette } from "./tokens";

export const CARD_BORDER = 1;

export const cardStyle = ({ outline, card }: Palette) =>
  ({
    borderWidth: CARD_BORDER,
    borderColor: outline,
    borderRadius: RADIUS.card,
    backgroundColor: card,
  }) as const;

/** For a control with a border, once it is chosen. */
export const chosenStyle = ({ accent, selection }: Palette) =>
  ({ borderColor: accent, backgroundColor: selection }) as const;

export const READING_COLUMN = {
  width: "100%",
  maxWidth: READING_WIDTH,
  alignSelf: "center",
} as const;

// The pieces of style that many parts share, to be spread into their own.
import { RADIUS, READING_WIDTH, SPACE, type Palette } from "./tokens";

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

/** The tab bar, and the bar that takes its place while meetups are selected. */
export const footBarStyle = ({ outline, bar }: Palette) =>
  ({ borderTopWidth: 1, borderTopColor: outline, backgroundColor: bar }) as const;

export const FOOT_BAR_BUTTON = {
  flex: 1,
  alignItems: "center",
  gap: 2,
  paddingTop: SPACE.s,
  paddingBottom: SPACE.s - 2,
} as const;

export const READING_COLUMN = {
  width: "100%",
  maxWidth: READING_WIDTH,
  alignSelf: "center",
} as const;

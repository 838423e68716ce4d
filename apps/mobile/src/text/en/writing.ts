import { figure } from "./grammar";

/** How the language is set, and how it joins whole pieces. */
export const writing = {
  /** The name of its folder. */
  language: "en",
  /** False where Lora lacks its letters. */
  fitsLora: true,
  /** A count that stands alone. */
  figure,
  /** A name for a screen reader, or a bare list of names. */
  series: (parts: readonly string[]): string => parts.join(", "),
  /** Facts that share a line. */
  line: (parts: readonly string[]): string => parts.join(" · "),
};

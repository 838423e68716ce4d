// Korean, Chinese and Japanese letters, which are as wide as they are tall.
const FIRST_WIDE = 0x2e80;

/** A generous guess, for fitting a short label before any layout. */
export function roughWidth(label: string, fontSize: number): number {
  let ems = 0;
  for (let at = 0; at < label.length; at += 1) ems += label.charCodeAt(at) < FIRST_WIDE ? 0.58 : 1;
  return ems * fontSize;
}

const widestOf = (lines: readonly string[], fontSize: number): number =>
  Math.max(0, ...lines.map((line) => roughWidth(line, fontSize)));

/** Broken at the space nearest its middle. One word stays one line. */
export function inTwoLines(label: string): string[] {
  const words = label.split(" ");
  return words
    .map((_, at) => [words.slice(0, at).join(" "), words.slice(at).join(" ")].filter(Boolean))
    .reduce((best, lines) => (widestOf(lines, 1) < widestOf(best, 1) ? lines : best));
}

export const widthInTwoLines = (label: string, fontSize: number): number =>
  widestOf(inTwoLines(label), fontSize);

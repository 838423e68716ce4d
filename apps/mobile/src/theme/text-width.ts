// Korean, Chinese and Japanese letters, which are as wide as they are tall.
const FIRST_WIDE = 0x2e80;

/** A generous guess, for fitting a short label before any layout. */
export function roughWidth(label: string, fontSize: number): number {
  let ems = 0;
  for (let at = 0; at < label.length; at += 1) ems += label.charCodeAt(at) < FIRST_WIDE ? 0.58 : 1;
  return ems * fontSize;
}

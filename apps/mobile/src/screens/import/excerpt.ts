const EXCERPT_LENGTH = 200;

/** The start of a text of any length, on one line. */
export const excerptOf = (text: string): string =>
  text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ").trim();

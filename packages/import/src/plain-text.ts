import { Parser } from "htmlparser2";
import { BLOCKS, HIDDEN, INLINE, MARKUP, TAG_END, TAG_START } from "./markup.ts";

// As in "<mina@example.com>" or "a<b".
const PLAIN_BRACKET = new RegExp(`<(?!${TAG_START})`, "gi");
// As in "?a=1&region=2", where the parser would find a "®".
const PLAIN_AMPERSAND = /&(?!#?\w+;)/g;
// The parser's stack of open tags costs more the deeper it is, so tags that say nothing go first.
const SILENT_TAG = new RegExp(`</?(?!(?:br|a|td)\\b)(?:${INLINE})${TAG_END}`, "gi");
// As in "use <b> for bold". If a note has no other markup, it is not HTML.
const TAG_AS_WORD = /(?<!\S)<(?!br)\w+>(?![^\s.,])/gi;
const IS_BLOCK = new RegExp(`^(?:${BLOCKS})$`);
const IS_HIDDEN = new RegExp(`^(?:${HIDDEN})$`);
// Far more than a memo holds, so the rest would be shortened away in any case.
const MOST_MARKUP = 100_000;

/** The text of a note that may be HTML, with its line breaks, bullets and links' addresses. */
export function plainText(note: string): string {
  if (!MARKUP.test(note) || !MARKUP.test(note.replace(TAG_AS_WORD, ""))) return note.trim();
  const parts: string[] = [];
  let link = { address: "", start: 0 };
  let hiddenDepth = 0;

  function endLine(): void {
    const last = parts.at(-1);
    if (last !== undefined && last !== "• " && !last.endsWith("\n")) parts.push("\n");
  }
  const parser = new Parser({
    ontext: (text) => {
      if (hiddenDepth === 0) parts.push(text);
    },
    onopentag: (name, { href = "" }) => {
      if (IS_HIDDEN.test(name)) hiddenDepth += 1;
      if (IS_BLOCK.test(name)) endLine();
      if (name === "br") parts.push("\n");
      if (name === "li") parts.push("• ");
      if (name === "a") link = { address: href, start: parts.length };
    },
    onclosetag: (name) => {
      if (IS_HIDDEN.test(name)) hiddenDepth -= 1;
      if (IS_BLOCK.test(name)) endLine();
      if (name === "td") parts.push(" ");
      if (name !== "a" || !/^https?:/.test(link.address)) return;
      const shown = parts.slice(link.start).join("").trim();
      if (!/^(https?:|www\.)/.test(shown)) parts.push(` (${link.address})`);
    },
  });
  parser.end(
    note
      .slice(0, MOST_MARKUP)
      .replace(PLAIN_AMPERSAND, "&amp;")
      .replace(PLAIN_BRACKET, "&lt;")
      .replace(SILENT_TAG, ""),
  );
  return parts.join("").replaceAll("\u00a0", " ").trim() + note.slice(MOST_MARKUP);
}

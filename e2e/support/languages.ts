import { readdirSync } from "node:fs";
import { expect, type Page } from "@playwright/test";
import { findViolations } from "./accessibility.ts";

const TRANSLATIONS = readdirSync("apps/mobile/src/text", { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && entry.name !== "en")
  .map(({ name }) => name);

/** Names, and words that a translation spells as English does. */
const SHARED_WORDS = [
  "Daylio",
  "Color",
  "Coral",
  "Total",
  "Feb",
  "Mar",
  "Jun",
  "Jul",
  "Oct",
  "Nov",
];

/** The rules of axe that a screen's words bear on. */
const RULES = [
  "aria-command-name",
  "aria-toggle-field-name",
  "button-name",
  "html-lang-valid",
  "label",
  "label-content-name-mismatch",
  "role-img-alt",
];

/** As a browser does when its language is changed. */
export async function switchLanguage(page: Page, tag: string): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(navigator, "languages", { value: [value], configurable: true });
    window.dispatchEvent(new Event("languagechange"));
  }, tag);
  await page.locator(`html[lang=${tag.replace(/-.*/, "")}]`).waitFor();
}

interface Wording {
  /** Of what is shown or spoken. */
  words: string[];
  /** Text with a word that is cut off, or broken over two lines. */
  clipped: string[];
}

/** Runs in the page. `own` are the user's words, which may be in any language and of any length. */
function readWording(own: string[]): Wording {
  const wordsOf = (text: string): string[] => text.match(/\p{L}{3,}/gu) ?? [];

  function isClipped(node: Node, element: Element, start: number, end: number): boolean {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    if (new Set([...range.getClientRects()].map(({ y }) => Math.round(y))).size > 1) return true;
    const { left, right, top, bottom } = range.getBoundingClientRect();
    for (let box: Element | null = element; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      if (overflowX === "visible") continue;
      const edge = box.getBoundingClientRect();
      // It can be scrolled to, or is waiting to slide in.
      if (overflowX === "auto" || (box !== element && (right <= edge.left || left >= edge.right)))
        break;
      if (left < edge.left - 1 || right > edge.right + 1) return true;
      if (box === element && (top + bottom) / 2 > edge.bottom) return true;
      if (overflowY === "auto") break;
    }
    return false;
  }

  const texts: string[] = [];
  const clipped: string[] = [];
  for (const element of document.querySelectorAll("#root *")) {
    if (!element.checkVisibility()) continue;
    texts.push(element.ariaLabel ?? "", element.getAttribute("placeholder") ?? "");
    // A search splits a text around its matches.
    const whole = (): string => (element.closest("[dir=auto]") ?? element).textContent;
    for (const node of element.childNodes) {
      if (!(node instanceof Text)) continue;
      texts.push(whole());
      if (wordsOf(whole()).some((word) => own.includes(word))) continue;
      const runs = [...node.data.matchAll(/\p{L}+/gu)];
      if (runs.some(({ 0: run, index }) => isClipped(node, element, index, index + run.length)))
        clipped.push(node.data);
    }
  }
  return {
    words: [...new Set(texts.flatMap(wordsOf))].filter((word) => !own.includes(word)),
    clipped,
  };
}

/** Turns an English screen into each other language, checks it, and turns it back. */
export async function expectTranslated(page: Page, written: string): Promise<void> {
  const own = [...new Set(written.match(/\p{L}+/gu))];
  const { words } = await page.evaluate(readWording, own);
  const english = words.filter((word) => !SHARED_WORDS.includes(word));
  for (const language of TRANSLATIONS) {
    await switchLanguage(page, language);
    await expect(async () => {
      const { words: found, clipped } = await page.evaluate(readWording, own);
      const leftInEnglish = found.filter((word) => english.includes(word));
      expect({ leftInEnglish, clipped }, language).toEqual({ leftInEnglish: [], clipped: [] });
      expect(await findViolations(page, RULES), language).toEqual([]);
    }).toPass({ timeout: 15_000 });
  }
  await switchLanguage(page, "en-US");
  await expect(page.getByText("Something went wrong")).toBeHidden();
}

import { createHash } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { readSystemTexts } from "../../apps/mobile/plugins/system-texts.mts";
import { appDir } from "../lib/paths.ts";

const escaped = (text: string): string => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

/** Words what the page says before the app runs. Without scripts, it can only show every language. */
export async function translatePage(dir: string): Promise<void> {
  const texts = Object.entries(readSystemTexts(appDir));
  const noScript = texts.map(([code, text]) => `<p lang="${code}">${escaped(text.noScript)}</p>`);
  const waiting = Object.fromEntries(texts.map(([code, text]) => [code, text.downloading]));
  const script = `{
    const waiting = ${JSON.stringify(waiting).replaceAll("<", "\\u003c")};
    const codes = navigator.languages.map((tag) => tag.split("-")[0]);
    const language = codes.find((code) => code in waiting) ?? "en";
    document.documentElement.lang = language;
    document.getElementById("downloading").textContent = waiting[language];
  }`;
  const digest = createHash("sha256").update(script).digest("base64");

  const path = join(dir, "index.html");
  const page = (await readFile(path, "utf8"))
    .replace("script-src 'self'", (rule) => `${rule} 'sha256-${digest}'`)
    .replace("<noscript>", (tag) => tag + noScript.join(""))
    .replace(/<p id="downloading"><\/p>\s*<\/div>/, (root) => `${root}<script>${script}</script>`);
  await writeFile(path, page);
}

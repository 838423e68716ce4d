import { Appearance } from "react-native";
import { catalogueOf } from "../../text/catalogue";
import type { Answer, Question } from "../../text/shapes";
import { PALETTES, RADIUS, TOUCH } from "../../theme/tokens";
import { typeOf } from "../../theme/type";
import { readLocale } from "../settings/locale";
import { liftShieldInto, shieldSpot } from "../taps/shield.web";

// What React Native Web gives the rest of the app.
const SANS = '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (string | Node)[]
): HTMLElementTagNameMap[Tag] {
  const node = document.createElement(tag);
  node.style.cssText = css;
  node.append(...children);
  return node;
}

/** `Alert` does nothing in a browser. A `<dialog>` brings the focus trap and Escape with it. */
export function ask(question: Question): Promise<Answer> {
  const { title, message, confirmLabel, cancelLabel, gentlerLabel } = question;
  const palette = PALETTES[Appearance.getColorScheme() === "dark" ? "dark" : "light"];
  const { fontFamily, fontWeight = 400 } = typeOf(catalogueOf(readLocale().language)).title;
  const buttonCss = `min-height: ${TOUCH}px; padding: 0 12px; border: 0; border-radius: ${RADIUS.control}px;
    background: none; font: inherit; font-size: 16px; font-weight: 600; cursor: pointer`;
  const button = (label: string, color: string): HTMLButtonElement =>
    element("button", `${buttonCss}; color: ${color}`, label);
  const buttons = new Map<Answer, HTMLButtonElement>();
  buttons.set("cancel", button(cancelLabel, palette.accent));
  if (gentlerLabel) buttons.set("gentler", button(gentlerLabel, palette.accent));
  buttons.set("confirm", button(confirmLabel, palette.danger));
  const dialog = element(
    "dialog",
    `box-sizing: border-box; width: 320px; padding: 20px 20px 8px; border: 0; overflow-wrap: anywhere;
     border-radius: ${RADIUS.card}px; background: ${palette.card}; color: ${palette.text};
     font: 15px/21px ${SANS}; box-shadow: 0 0 0 100vmax ${palette.scrim}`,
    element("h2", `margin: 0 0 8px; font: ${fontWeight} 19px/26px ${fontFamily}, serif`, title),
    element("p", `margin: 0 0 12px; color: ${palette.secondary}`, message),
    element(
      "div",
      "display: flex; flex-wrap: wrap; justify-content: end; margin-right: -12px",
      ...buttons.values(),
    ),
  );
  dialog.role = "alertdialog";
  dialog.ariaLabel = title;
  document.body.append(dialog);
  dialog.showModal();
  liftShieldInto(dialog);

  return new Promise((resolve) => {
    function answer(given: Answer): void {
      dialog.close();
      dialog.remove();
      resolve(given);
    }
    for (const [given, node] of buttons) {
      node.addEventListener("click", shieldSpot);
      node.addEventListener("click", () => answer(given));
    }
    dialog.addEventListener("close", () => answer("cancel"));
  });
}

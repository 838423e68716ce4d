const PRESSED_BY_SPACE = "[role=checkbox], [role=radio], [role=switch], [role=tab]";

export function prepareHost(): void {
  // React Native Web lets Space press buttons only.
  document.addEventListener("keydown", (event) => {
    const { key, target } = event;
    if (key !== " " || !(target instanceof HTMLElement) || !target.matches(PRESSED_BY_SPACE))
      return;
    event.preventDefault();
    target.click();
  });
}

/** A page has no splash screen to take down. */
export function revealApp(): void {}

/** The browser's file chooser. None if the user cancels. */
export function chooseFiles(
  options: Partial<Pick<HTMLInputElement, "accept" | "multiple">> = {},
): Promise<File[]> {
  const input = Object.assign(
    document.createElement("input"),
    { type: "file", hidden: true },
    options,
  );
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}

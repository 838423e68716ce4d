// react-native-view-shot would draw at the screen's resolution here, and stretch the result.

const SCALE = 3;

export const captureWidth = (): number => 360;

export async function captureView(view: HTMLElement): Promise<Uint8Array> {
  const { elementToPng } = await import("./element-to-png.web");
  const png = await elementToPng(view, SCALE);
  return new Uint8Array(await png.arrayBuffer());
}

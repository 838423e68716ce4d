// react-native-view-shot would draw at the screen's resolution here, and stretch the result.

const SCALE = 3;

export const captureWidth = (): number => 360;

export async function captureView(view: HTMLElement): Promise<Uint8Array> {
  const { domToBlob } = await import("modern-screenshot");
  const png = await domToBlob(view, {
    width: view.offsetWidth,
    height: view.offsetHeight,
    scale: SCALE,
  });
  return new Uint8Array(await png.arrayBuffer());
}

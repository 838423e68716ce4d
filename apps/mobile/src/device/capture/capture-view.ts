import { PixelRatio, type ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";

/** The least width of a saved picture, in pixels. */
const PICTURE_WIDTH = 1080;

/**
 * How wide to lay out a view that will be captured, in points. Android draws a view at its own
 * size, and would only stretch the result to a larger one.
 */
export const captureWidth = (): number => Math.ceil(PICTURE_WIDTH / PixelRatio.get());

/** A PNG of a view that is not `collapsable`, whatever its parents do to scale or clip it. */
export async function captureView(view: ViewInstance): Promise<Uint8Array> {
  // As text, so that no copy is left in a cache, and a full phone can still save to a card.
  const binary = atob(await captureRef(view, { format: "png", result: "base64" }));
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

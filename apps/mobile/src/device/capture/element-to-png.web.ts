// A file of its own, so that the library stays out of the bundle that a launch loads.
import { domToBlob } from "modern-screenshot";

export const elementToPng = (element: HTMLElement, scale: number): Promise<Blob> =>
  domToBlob(element, { width: element.offsetWidth, height: element.offsetHeight, scale });

import { captureWidth } from "../../device/capture/capture-view";

/** The picture is designed this many units wide, whatever the screen. */
export const PICTURE_UNITS = 360;

export const inPoints = (units: number): number => (units * captureWidth()) / PICTURE_UNITS;

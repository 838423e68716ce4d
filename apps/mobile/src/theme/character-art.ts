import type { Look } from "@meetup/model";
import art from "./character-art.json";

// The order of the colours and faces is part of the stored format, and never changes.
export const {
  colors: COLORS,
  faces: FACES,
  ink: INK,
  lineWidth: LINE_WIDTH,
  viewBox: VIEW_BOX,
} = art;

export type Face = (typeof FACES)[number];

const NEUTRAL = { hex: "#BDB5AA" };

/** Null is the grey face of a meetup whose friends were all removed. */
export function artOf(look: Look | null): { color: { hex: string }; face: Face } {
  const face = FACES[look?.faceIndex ?? 0];
  if (!face) throw new Error(`There is no face ${look?.faceIndex}`);
  return { color: (look && COLORS[look.colorIndex]) ?? NEUTRAL, face };
}

import type { Look } from "@meetup/model";
import { artOf, INK, LINE_WIDTH } from "../../../theme/character-art";
import type { PropArt } from "../../../theme/prop-art";
import type { Square } from "./geometry";
import { createLayers, type Layer, type Paint } from "./layers";
import { circle, placed } from "./outlines";

export interface Brush {
  disc(square: Square, color: string): void;
  face(look: Look | null, square: Square, opacity: number): void;
  prop(art: PropArt, square: Square, opacity: number): void;
  line(outline: string, paint: Paint): void;
  /** From back to front. */
  layers(): Layer[];
}

const FACE_GRID = 48;

/** Draws characters and their things as one path for each colour, and a few for the ink. */
export function createBrush(): Brush {
  const [bodies, ink, props] = [createLayers(), createLayers(), createLayers()];
  return {
    disc({ x, y, size }, color) {
      const radius = size / 2;
      bodies.add(circle({ x: x + radius, y: y + radius }, radius), { color, opacity: 1 });
    },
    face(look, square, opacity) {
      const { color, face } = artOf(look);
      const scale = square.size / FACE_GRID;
      bodies.add(placed(face.body, scale, square), { color: color.hex, opacity });
      ink.add(placed(face.fill, scale, square), { color: INK, opacity });
      ink.add(placed(face.line, scale, square), { color: INK, opacity, width: LINE_WIDTH * scale });
    },
    prop(art, square, opacity) {
      const scale = square.size / FACE_GRID;
      for (const { d, fill, stroke } of art) {
        const outline = placed(d, scale, square);
        if (fill) props.add(outline, { color: fill, opacity });
        if (stroke) props.add(outline, { color: stroke, opacity, width: LINE_WIDTH * scale });
      }
    },
    line: (outline, paint) => ink.add(outline, paint),
    layers: () => [...bodies.list(), ...ink.list(), ...props.list()],
  };
}

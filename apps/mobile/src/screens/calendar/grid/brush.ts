import type { Look } from "@meetup/model";
import { artOf, INK, LINE_WIDTH } from "../../../theme/character-art";
import type { PropArt } from "../../../theme/prop-art";
import type { Square } from "./geometry";
import { createLayers, type Layer, type Paint } from "./layers";
import { circle, placed } from "./outlines";

export interface Brush {
  disc(square: Square, color: string, width?: number): void;
  face(look: Look | null, square: Square, opacity: number): void;
  prop(art: PropArt, square: Square, opacity: number): void;
  /** A thin line round a thing whose own colours are too pale for the paper. */
  edge(art: PropArt, square: Square): void;
  line(outline: string, paint: Paint): void;
  /** From back to front. */
  layers(): Layer[];
}

const FACE_GRID = 48;
const EDGE = { color: INK, opacity: 0.7, width: 1.4 };

/** Draws characters and their things as one path for each colour, and a few for the ink. */
export function createBrush(): Brush {
  const [bodies, ink, props] = [createLayers(), createLayers(), createLayers()];
  return {
    disc({ x, y, size }, color, width = size) {
      const radius = size / 2;
      const middle = { x: x + radius, y: y + radius };
      bodies.add(circle(middle, radius, width - size), { color, opacity: 1 });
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
    edge(art, square) {
      for (const { d } of art) ink.add(placed(d, square.size / FACE_GRID, square), EDGE);
    },
    line: (outline, paint) => ink.add(outline, paint),
    layers: () => [...bodies.list(), ...ink.list(), ...props.list()],
  };
}

/** How an outline is painted. With a `width` it is stroked, and otherwise filled. */
export interface Paint {
  color: string;
  opacity: number;
  width?: number;
  isDashed?: boolean;
}

export interface Layer extends Paint {
  outline: string;
}

export interface Layers {
  add(outline: string, paint: Paint): void;
  /** In the order of their first use. */
  list(): Layer[];
}

/** Gathers outlines into one path for each paint. */
export function createLayers(): Layers {
  const layers = new Map<string, Layer>();
  return {
    add(outline, paint) {
      if (outline === "") return;
      const key = `${paint.color} ${paint.opacity} ${paint.width} ${paint.isDashed}`;
      const layer = layers.get(key);
      if (layer) layer.outline += outline;
      else layers.set(key, { ...paint, outline });
    },
    list: () => [...layers.values()],
  };
}

/** How strongly a day is drawn. */
export function strengthOf(isPlanned: boolean, isDimmed: boolean): number {
  return isDimmed ? 0.16 : isPlanned ? 0.6 : 1;
}

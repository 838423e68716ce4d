interface Size {
  width: number;
  height: number;
}

const WIDEST = 16 / 9;
/** A 4:3 photo may be cropped to a square, and no further. */
const MOST_CROP = 1.35;

const shapeOf = ({ width, height }: Size): number => width / height;

/** As wide as the room, and between a square and 16:9: whichever is nearest to the photos' mean. */
export function frameFor(photos: readonly Size[], room: Size): Size {
  const shapes = photos.map((photo) => Math.min(Math.max(shapeOf(photo), 1), WIDEST));
  const mean = shapes.reduce((sum, shape) => sum + shape, 0) / shapes.length;
  return { width: room.width, height: Math.round(Math.min(room.width / mean, room.height)) };
}

/** The whole frame, unless much would be cropped: a panorama or a screenshot is shown whole. */
export function sizeIn(frame: Size, photo: Size): Size {
  const ratio = shapeOf(frame) / shapeOf(photo);
  if (ratio > MOST_CROP) return { width: frame.width / ratio, height: frame.height };
  if (1 / ratio > MOST_CROP) return { width: frame.width, height: frame.height * ratio };
  return frame;
}

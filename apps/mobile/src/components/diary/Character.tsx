import type { Look } from "@meetup/model";
import type { ReactNode } from "react";
import { artOf, INK, LINE_WIDTH, VIEW_BOX } from "../../theme/character-art";
import { Path, Svg } from "../controls/svg";

/** Decorative: the control or text beside it carries the name. */
export function Character({ look, size }: { look: Look | null; size: number }): ReactNode {
  const { color, face } = artOf(look);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <Path d={face.body} fill={color.hex} />
      {face.fill !== "" && <Path d={face.fill} fill={INK} />}
      {face.line !== "" && (
        <Path
          d={face.line}
          fill="none"
          stroke={INK}
          strokeWidth={LINE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

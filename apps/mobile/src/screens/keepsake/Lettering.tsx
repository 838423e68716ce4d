import type { ComponentProps, ReactNode } from "react";
import { Text } from "../../components/controls/Text";
import { roughWidth } from "../../theme/text-width";
import { inPoints } from "./units";

const LEAST_ON_ONE_LINE = 0.8;
const LEAST_ON_TWO = 0.7;
const MOST_LINES = 3;

interface Props extends Pick<ComponentProps<typeof Text>, "kind" | "tone"> {
  /** These two are in the picture's units. */
  size: number;
  room: number;
  children: string;
}

/** Words in the picture, which ignore the system's text size. Long ones shrink, and then wrap. */
export function Lettering({ size, room, ...text }: Props): ReactNode {
  const fit = Math.min(1, room / roughWidth(text.children, size));
  const wrapped = Math.max(LEAST_ON_TWO, Math.min(LEAST_ON_ONE_LINE, fit * 1.7));
  const fontSize = inPoints(size * (fit < LEAST_ON_ONE_LINE ? wrapped : fit));
  return (
    <Text
      {...text}
      allowFontScaling={false}
      numberOfLines={MOST_LINES}
      style={{ width: inPoints(room), fontSize, lineHeight: fontSize * 1.32, textAlign: "center" }}
    />
  );
}

import type { ComponentProps, ReactNode } from "react";
import { Text } from "../../components/controls/Text";
import { inTwoLines, roughWidth, widthInTwoLines } from "../../theme/text-width";
import { IN_SYSTEM_FONTS } from "../../theme/type";
import { inPoints } from "./units";

const MOST_LINES = 3;
/** Korean, Chinese and Japanese, which would otherwise fall back from Lora to a thin sans. */
const NOT_IN_LORA = /([\u2e80-\ud7af]+)/;

interface Props extends Pick<ComponentProps<typeof Text>, "kind" | "tone"> {
  /** These two are in the picture's units. Without `room`, it is as wide as its words. */
  size: number;
  room?: number;
  children: string;
}

/** Words in the picture, which ignore the system's text size. Long ones make two even lines. */
export function Lettering({ size, room, children, ...look }: Props): ReactNode {
  const breaks =
    room !== undefined &&
    roughWidth(children, size) > room &&
    widthInTwoLines(children, size) <= room;
  const runs = (breaks ? inTwoLines(children).join("\n") : children).split(NOT_IN_LORA);
  const sizes = { fontSize: inPoints(size), lineHeight: inPoints(size) * 1.32 };
  return (
    <Text
      {...look}
      allowFontScaling={false}
      numberOfLines={MOST_LINES}
      style={[sizes, { width: room && inPoints(room), textAlign: "center" }]}
    >
      {runs.map((run, at) =>
        NOT_IN_LORA.test(run) ? (
          <Text
            key={at}
            {...look}
            allowFontScaling={false}
            style={[IN_SYSTEM_FONTS[look.kind], sizes]}
          >
            {run}
          </Text>
        ) : (
          run
        ),
      )}
    </Text>
  );
}

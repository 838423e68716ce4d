import type { ReactNode } from "react";
import { usePalette } from "../../theme/theme";
import { Path, Svg } from "./svg";
import type { Tone } from "./Text";

const ring = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const FRAME = "M6 4h12a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V6a2 2 0 0 1 2-2z";

/** Line drawings on a 24-point grid. */
export const ICONS = {
  left: "M15 5.5l-6.5 6.5l6.5 6.5",
  right: "M9 5.5l6.5 6.5l-6.5 6.5",
  down: "M6.5 9.5l5.5 5.5l5.5-5.5",
  plus: "M12 5v14M5 12h14",
  close: "M6 6l12 12M18 6L6 18",
  check: "M5.5 12.5l4.5 4.5l8.5-9.5",
  search: `${ring(10.5, 10.5, 6.5)}M15.5 15.5L20 20`,
  sort: "M8 5v14M4.5 15.5L8 19l3.5-3.5M16 19V5M12.5 8.5L16 5l3.5 3.5",
  again: "M19.5 12a7.5 7.5 0 1 1-2.4-5.5L19.5 9M19.5 4v5h-5",
  trash: "M4 7h16M9 7V4h6v3M6 7l.8 12.1a2 2 0 0 0 2 1.9h6.4a2 2 0 0 0 2-1.9L18 7M10 11v6M14 11v6",
  tag: "M3.5 5.5a2 2 0 0 1 2-2h6l8.6 8.6a2 2 0 0 1 0 2.8l-5.2 5.2a2 2 0 0 1-2.8 0l-8.6-8.6zM8 8h.01",
  pin: `M12 21.5c-4.5-3.8-7.5-7.5-7.5-11.5a7.5 7.5 0 0 1 15 0c0 4-3 7.7-7.5 11.5z${ring(12, 10, 2.7)}`,
  archive: "M4 4.5h16v4H4zM5.5 8.5v9a2 2 0 0 0 2 2h9a2 2 0 0 0 2-2v-9M10 12.5h4",
  merge: "M5 20.5l4.8-4.8a7.5 7.5 0 0 0 2.2-5.3V3.5M19 20.5l-4-4M8 7.5l4-4l4 4",
  photo: `${FRAME}${ring(9, 9.5, 1.5)}M6 20l9-8l5 4.5`,
  addPhoto: `M12.5 4H6a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-6.5${ring(9, 9.5, 1.5)}M6 20l9-8l5 4.5M19 2v6M16 5h6`,
  noPhoto: `${FRAME}M6 20l6.5-6.5M16 12.9l4 3.6M2.5 2.5l19 19`,
  calendar:
    "M5.5 5h13a2 2 0 0 1 2 2v12a2 2 0 0 1-2 2h-13a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3.5 10h17M8 3v4M16 3v4M8 14h.01M12 14h.01M16 14h.01M8 17.5h.01M12 17.5h.01",
  notebook:
    "M7 3h11a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM3 8h4M3 12h4M3 16h4M10.5 8H16M10.5 12H16M10.5 16H14",
  bars: "M6 20v-6M12 20V4M18 20V10",
  people: `${ring(9, 8.5, 3.3)}M3 20a6 5.2 0 0 1 12 0${ring(17.5, 7, 2.2)}M17 12.5a4.3 4.3 0 0 1 4.5 4.3`,
  gear: `M9.5 5.4L10 2.4L14 2.4L14.5 5.4L16.5 6.5L19.3 5.4L21.3 9L19 10.9L19 13.1L21.3 15L19.3 18.6L16.5 17.5L14.5 18.6L14 21.6L10 21.6L9.5 18.6L7.5 17.5L4.7 18.6L2.7 15L5 13.1L5 10.9L2.7 9L4.7 5.4L7.5 6.5z${ring(12, 12, 3)}`,
} as const;

export type IconName = keyof typeof ICONS;

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function Icon({ name, tone = "accent", size = 24 }: Props): ReactNode {
  const color = usePalette()[tone];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={ICONS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

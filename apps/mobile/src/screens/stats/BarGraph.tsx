import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { useText } from "../../text/catalogue";
import { usePalette } from "../../theme/theme";
import { TYPE } from "../../theme/tokens";
import { useCardWidth } from "./StatsCard";

interface Bar {
  /** What a screen reader calls it. */
  name: string;
  /** The short name under it. */
  tick: string;
  /** Null leaves its place blank. */
  count: number | null;
}

interface Props {
  title: string;
  bars: readonly Bar[];
  /** The index of the bar that stands out from the others. */
  chosen?: number;
}

const TEXT_ROW = 18;
const TALLEST = 84;
const BASE = TEXT_ROW + TALLEST;
const WIDEST = 48;
const LETTER = 6.6;
const LABEL_GAP = 2;
const LABEL = {
  fontSize: TYPE.tab.fontSize,
  fontFamily: "system-ui",
  textAnchor: "middle",
} as const;

function outline(centre: number, width: number, height: number): string {
  if (height === 0) return "";
  const r = Math.min(4, width / 2, height);
  const [side, top] = [height - r, width - r * 2];
  return `M${centre - width / 2} ${BASE}v${-side}q0 ${-r} ${r} ${-r}h${top}q${r} 0 ${r} ${r}v${side}z`;
}

/** The bars are one path, and only the labels that have room are drawn. */
export function BarGraph({ title, bars, chosen }: Props): ReactNode {
  const text = useText();
  const { accent, outline: line, secondary, text: ink } = usePalette();
  const width = useCardWidth();
  const slot = width / bars.length;
  const most = Math.max(1, ...bars.map(({ count }) => count ?? 0));
  const placed = bars.map((bar, index) => {
    const centre = slot * (index + 0.5);
    const height = bar.count ? Math.max(2, (bar.count / most) * TALLEST) : 0;
    return { ...bar, centre, height, path: outline(centre, Math.min(slot * 0.7, WIDEST), height) };
  });

  /** Every bar if the longest text fits, else every second or third, counted from the last. */
  function withRoomFor(letters: number): typeof placed {
    const room = letters * LETTER;
    const step = Math.ceil((room + LABEL_GAP) / slot);
    return placed.filter(
      ({ centre }, index) =>
        (placed.length - 1 - index) % step === 0 && Math.min(centre, width - centre) >= room * 0.4,
    );
  }

  const numbered = withRoomFor(`${most}`.length).filter(({ height }) => height > 0);
  const spoken = bars.filter(({ count }) => count !== null);

  return (
    <View accessible role="img" aria-label={text.stats.graph(title, spoken)}>
      <Svg width={width} height={BASE + TEXT_ROW} aria-hidden>
        <Path d={`M0 ${BASE + 0.5}H${width}`} stroke={line} />
        <Path
          d={placed.map(({ path }) => path).join("")}
          fill={accent}
          fillOpacity={chosen === undefined ? 1 : 0.4}
        />
        {chosen !== undefined && <Path d={placed[chosen]?.path} fill={accent} />}
        {numbered.map(({ name, centre, height, count }) => (
          <SvgText key={name} {...LABEL} x={centre} y={BASE - height - 5} fill={ink}>
            {count}
          </SvgText>
        ))}
        {withRoomFor(Math.max(...bars.map(({ tick }) => tick.length))).map((bar) => (
          <SvgText key={bar.name} {...LABEL} x={bar.centre} y={BASE + 15} fill={secondary}>
            {bar.tick}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

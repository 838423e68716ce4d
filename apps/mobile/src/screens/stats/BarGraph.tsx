import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Path, Svg, SvgText } from "../../components/controls/svg";
import { useText } from "../../text/catalogue";
import { usePalette } from "../../theme/theme";
import { BAR_TEXT_SCALE, TYPE } from "../../theme/tokens";
import { placeCounts, placeTicks, type Bar } from "./bar-layout";
import { useCardWidth } from "./StatsCard";

interface Props {
  title: string;
  bars: readonly Bar[];
  /** A shorter tick, for when the bars' own don't fit. */
  briefOf?(index: number): string;
  /** The index of the bar that stands out from the others. */
  chosen?: number;
}

const TALLEST = 84;
const BASE = 20 + TALLEST;
const WIDEST = 48;

function outline(centre: number, width: number, height: number): string {
  if (height === 0) return "";
  const r = Math.min(4, width / 2, height);
  const [side, top] = [height - r, width - r * 2];
  return `M${centre - width / 2} ${BASE}v${-side}q0 ${-r} ${r} ${-r}h${top}q${r} 0 ${r} ${r}v${side}z`;
}

/** The bars are one path. Each has its count above it, where the counts fit. */
export function BarGraph({ title, bars, briefOf, chosen }: Props): ReactNode {
  const text = useText();
  const { accent, outline: line, secondary, text: ink } = usePalette();
  const width = useCardWidth();
  const fontSize = TYPE.tab.fontSize * Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  const label = { fontSize, fontFamily: "system-ui", textAnchor: "middle" } as const;
  const lineHeight = fontSize + 3;

  // Thin bars leave room at both ends for labels that are wider than they are.
  const inset = bars.length > 12 ? fontSize : 0;
  const slot = (width - inset * 2) / bars.length;
  const centreOf = (index: number): number => inset + slot * (index + 0.5);
  const most = Math.max(1, ...bars.map(({ count }) => count ?? 0));
  const heights = bars.map(({ count }) => (count ? Math.max(2, (count / most) * TALLEST) : 0));
  const paths = heights.map((height, index) =>
    outline(centreOf(index), Math.min(slot * 0.7, WIDEST), height),
  );
  const full = bars.map(({ tick }) => tick);
  const ticks = placeTicks(full, briefOf, slot, fontSize);
  const lines = ticks.some((tick) => tick.line > 0) ? 2 : 1;
  const counts = bars.map(({ count }) => text.writing.figure(count ?? 0));
  const countHeights = placeCounts(counts, heights, chosen, slot, fontSize);
  const spoken = bars.filter(({ count }) => count !== null);

  return (
    <View accessible role="img" aria-label={text.stats.graph(title, spoken)}>
      <Svg width={width} height={Math.ceil(BASE + lineHeight * lines + 5)} aria-hidden>
        <Path d={`M0 ${BASE + 0.5}H${width}`} stroke={line} />
        <Path d={paths.join("")} fill={accent} fillOpacity={chosen === undefined ? 1 : 0.4} />
        {chosen !== undefined && <Path d={paths[chosen]} fill={accent} />}
        {countHeights.map(
          (height, index) =>
            height > 0 && (
              <SvgText key={index} {...label} x={centreOf(index)} y={BASE - height - 5} fill={ink}>
                {counts[index]}
              </SvgText>
            ),
        )}
        {ticks.map((tick) => (
          <SvgText
            key={tick.index}
            {...label}
            x={centreOf(tick.index)}
            y={BASE + 1 + lineHeight * (tick.line + 1)}
            fill={secondary}
          >
            {tick.label}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

import {
  daysOfYear,
  GRID_COLUMNS,
  GRID_ROWS,
  monthKeyOf,
  monthsOfYear,
  type MonthKey,
  type YearReview,
} from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { CountBadge } from "../../../components/diary/CountBadge";
import { useColumns } from "../../../components/hooks/use-columns";
import { useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { capitalised } from "../../../text/wording";
import { roughWidth } from "../../../theme/text-width";
import { usePalette } from "../../../theme/theme";
import { CHIP_TEXT_SCALE, READING_WIDTH, SPACE, TYPE } from "../../../theme/tokens";
import { Drawing } from "../grid/Drawing";
import { drawDots } from "./draw-dots";

const GAP = SPACE.m;
const BADGE_ROOM = 32;

interface Props {
  review: YearReview;
  spotlightId: string | null;
  onChoose(month: MonthKey): void;
}

/** One picture of all the days, under twelve buttons. */
export function YearMonths({ review, spotlightId, onChoose }: Props): ReactNode {
  const text = useText();
  const palette = usePalette();
  const today = useToday();
  const { locale, shortMonth } = useFormats();
  const window = useWindowDimensions();
  const named = monthsOfYear(review, spotlightId).map((own) => ({
    ...own,
    name: capitalised(shortMonth(own.month)),
  }));

  // Three across, or two where long names or large text need the room.
  const scale = Math.min(window.fontScale, CHIP_TEXT_SCALE);
  const widest = Math.max(...named.map(({ name }) => roughWidth(name, TYPE.section.fontSize)));
  const least = Math.max(
    Math.min(window.width, READING_WIDTH) / 4,
    Math.min((widest + BADGE_ROOM) * scale, window.width / 2.4),
  );
  const { columns, width } = useColumns(least, GAP);
  // A name stops growing before it would be cut short.
  const nameScale = Math.max(1, Math.min(CHIP_TEXT_SCALE, (width - BADGE_ROOM * scale) / widest));
  const pitch = width / GRID_COLUMNS;
  const heading = TYPE.section.lineHeight * scale + SPACE.xs;
  const height = Math.ceil(heading + pitch * GRID_ROWS + SPACE.xs);

  const months = named.map((own, index) => {
    const [x, top] = [(index % columns) * (width + GAP), Math.floor(index / columns) * height];
    return { ...own, top, corner: { x, y: top + heading } };
  });
  const days = daysOfYear(review, spotlightId);
  const scene = { days, today, firstWeekday: locale.firstWeekday, pitch };

  return (
    <View>
      <Drawing
        layers={drawDots(months, scene, palette)}
        width={columns * (width + GAP) - GAP}
        height={Math.ceil(months.length / columns) * height}
      />
      {months.map(({ month, name, count, corner, top }, index) => (
        <Touch
          key={index}
          label={text.year.month(name, review.year, count)}
          onPress={() => onChoose(month)}
          style={[
            styles.month,
            { left: corner.x, top, width, height, paddingBottom: height - heading + SPACE.xs },
          ]}
        >
          <Text
            kind="section"
            tone={month === monthKeyOf(today) ? "accent" : "text"}
            numberOfLines={1}
            maxFontSizeMultiplier={nameScale}
            style={styles.name}
          >
            {name}
          </Text>
          {count > 0 && <CountBadge count={count} />}
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { position: "absolute", flexDirection: "row", alignItems: "center", gap: SPACE.s - 2 },
  name: { flexShrink: 1 },
});

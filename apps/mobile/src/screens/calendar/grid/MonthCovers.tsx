import type { DateKey, GridDay, PhotoFile } from "@meetup/model";
import { memo, useDeferredValue, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { Photo } from "../../../components/diary/Photo";
import { themedStyles } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";
import type { MonthContents } from "./draw-month";
import { coverBox, pillOf, type Geometry } from "./geometry";

interface CoverProps {
  place: GridDay;
  geometry: Geometry;
  photo: PhotoFile;
  hasCake: boolean;
  isPlanned: boolean;
  isSelected: boolean;
}

const Cover = memo(function Cover({
  place,
  geometry,
  photo,
  hasCake,
  isPlanned,
  isSelected,
}: CoverProps): ReactNode {
  const styles = useStyles();
  const { badge, numberSize } = geometry;
  const box = coverBox(geometry, place);
  const scale = Math.max(box.width / photo.width, box.height / photo.height);
  const uncropped = { width: photo.width * scale, height: photo.height * scale };
  const pill = { ...pillOf(geometry, hasCake), lineHeight: badge - 4, fontSize: numberSize - 1 };
  return (
    <View testID={`cover-${place.day}`} style={[styles.cover, box]}>
      <Photo fileUri={photo.fileUri} use="miniature" style={uncropped} />
      <Text allowFontScaling={false} style={[styles.number, pill]}>
        {place.number}
      </Text>
      {(isPlanned || isSelected) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.frame,
            isPlanned && styles.planned,
            isSelected && styles.selected,
          ]}
        />
      )}
    </View>
  );
});

interface Props {
  grid: readonly GridDay[];
  geometry: Geometry;
  contents: MonthContents;
  selectedDay: DateKey;
}

/** Each day's photo, beneath its faces. */
export function MonthCovers({ grid, geometry, contents, selectedDay }: Props): ReactNode {
  // The page turns first, and its covers follow between frames.
  const isDue = useDeferredValue(true, false);
  if (!isDue) return null;
  return grid.map((place) => {
    const met = contents.days.get(place.day);
    return (
      met?.cover && (
        <Cover
          key={place.day}
          place={place}
          geometry={geometry}
          photo={met.cover}
          hasCake={contents.birthdays.has(place.day)}
          isPlanned={met.isPlanned}
          isSelected={place.day === selectedDay}
        />
      )
    );
  });
}

const useStyles = themedStyles((palette) => ({
  cover: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.control,
    overflow: "hidden",
  },
  // Over a pure white photo, the contrast is still 5.7.
  number: {
    position: "absolute",
    top: 3,
    borderRadius: RADIUS.round,
    overflow: "hidden",
    backgroundColor: "rgba(0, 0, 0, 0.6)",
    color: "#FFFFFF",
    fontWeight: "700",
    textAlign: "center",
  },
  frame: { borderWidth: 2, borderRadius: RADIUS.control, borderColor: palette.page },
  planned: { borderStyle: "dashed" },
  selected: { borderColor: palette.accent },
}));

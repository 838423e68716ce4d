import { monthGrid, type DateKey, type MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { useFormats } from "../../../text/formats";
import { SelectedMark, TodayMark } from "./DayMarks";
import { DayNumbers } from "./DayNumbers";
import type { Scene } from "./draw-month";
import { MonthCovers } from "./MonthCovers";
import { MonthFaces } from "./MonthFaces";

interface Props extends Scene {
  month: MonthKey;
  selectedDay: DateKey;
}

/** What a month looks like. Touches and screen readers go to `DayButtons`, which lies over it. */
export function MonthPicture(props: Props): ReactNode {
  const { month, today, selectedDay, geometry, contents, spotlightId, showsPhotos, arrival } =
    props;
  const grid = monthGrid(month, useFormats().locale.firstWeekday);
  return (
    <>
      {selectedDay !== today && <SelectedMark day={selectedDay} grid={grid} geometry={geometry} />}
      <DayNumbers grid={grid} geometry={geometry} />
      {showsPhotos && (
        <MonthCovers
          key={month}
          grid={grid}
          geometry={geometry}
          contents={contents}
          selectedDay={selectedDay}
        />
      )}
      <TodayMark
        day={today}
        grid={grid}
        geometry={geometry}
        hasCake={contents.birthdays.has(today)}
      />
      <MonthFaces
        grid={grid}
        scene={{ geometry, contents, today, spotlightId, showsPhotos, arrival }}
      />
    </>
  );
}

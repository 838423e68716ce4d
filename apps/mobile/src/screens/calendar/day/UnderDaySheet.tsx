import type { DateKey } from "@meetup/model";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { reach } from "../../../components/controls/reach";
import { useSpareTime } from "../../../components/hooks/use-spare-time";
import { useAppSelector } from "../../../state/hooks";
import { DaySheet } from "./DaySheet";

// Time enough for the sheet to slide away.
const LINGER_MS = 400;

/** Lets the Day sheet cover its children, header and tab bar included, and puts them out of reach. */
export function UnderDaySheet({ children }: { children: ReactNode }): ReactNode {
  const openDay = useAppSelector(({ calendar }) => calendar.openDay);
  const touchedDay = useAppSelector(({ calendar }) => calendar.touchedDay);
  const isOpen = openDay !== null;
  // A closed sheet shows while it slides, but the calendar takes touches again at once.
  const [dayInSight, setDayInSight] = useState<DateKey | null>(null);
  if (isOpen && openDay !== dayInSight) setDayInSight(openDay);
  // An opening during that slide has a new sheet, which the slide's end can't close.
  const [sheet, setSheet] = useState({ key: 0, isOpen });
  if (sheet.isOpen !== isOpen)
    setSheet({ key: sheet.key + Number(isOpen && dayInSight !== null), isOpen });
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setDayInSight(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  const day = dayInSight ?? touchedDay;
  const [isDrawn, setIsDrawn] = useState(false);
  if (day !== null && !isDrawn) setIsDrawn(true);
  useSpareTime(() => setIsDrawn(true));

  return (
    <>
      <View {...reach(!isOpen)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isDrawn && (
        <View
          {...reach(isOpen)}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !isOpen && styles.closed, !dayInSight && styles.away]}
        >
          <DaySheet key={sheet.key} day={day} isOpen={isOpen} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closed: { pointerEvents: "none" },
  away: { opacity: 0 },
});

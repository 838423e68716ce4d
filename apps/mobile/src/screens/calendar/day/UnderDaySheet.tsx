import type { DateKey } from "@meetup/model";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { reach } from "../../../components/controls/reach";
import { useAppSelector } from "../../../state/hooks";
import { DaySheet } from "./DaySheet";

// Time enough for the sheet to slide away.
const LINGER_MS = 400;

/** Lets the Day sheet cover its children, header and tab bar included, and puts them out of reach. */
export function UnderDaySheet({ children }: { children: ReactNode }): ReactNode {
  const openDay = useAppSelector(({ calendar }) => calendar.openDay);
  const isOpen = openDay !== null;
  // A closed sheet stays while it slides, but the calendar takes touches again at once.
  const [day, setDay] = useState<DateKey | null>(null);
  if (isOpen && openDay !== day) setDay(openDay);
  // Each opening has a new sheet, which the end of the last one's slide can't close.
  const [opening, setOpening] = useState({ count: 0, isOpen });
  if (opening.isOpen !== isOpen) setOpening({ count: opening.count + Number(isOpen), isOpen });
  useEffect(() => {
    if (isOpen) return undefined;
    const timer = setTimeout(() => setDay(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  return (
    <>
      <View {...reach(!isOpen)} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {day !== null && (
        <View {...reach(isOpen)} style={[StyleSheet.absoluteFill, !isOpen && styles.leaving]}>
          <DaySheet key={opening.count} day={day} isOpen={isOpen} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, leaving: { pointerEvents: "none" } });

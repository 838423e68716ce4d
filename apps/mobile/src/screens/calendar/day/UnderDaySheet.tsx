import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../../state/hooks";
import { DaySheet } from "./DaySheet";

/** Lets the Day sheet cover its children, header and tab bar included, and puts them out of reach. */
export function UnderDaySheet({ children }: { children: ReactNode }): ReactNode {
  const day = useAppSelector(({ calendar }) => calendar.openDay);
  const isCovered = day !== null;
  // Only a browser knows `inert`, which also keeps its keyboard out.
  const reach = { "aria-hidden": isCovered, inert: isCovered };
  return (
    <>
      <View {...reach} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isCovered && <DaySheet key={day} day={day} />}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

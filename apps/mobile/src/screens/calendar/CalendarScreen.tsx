import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Screen } from "../../components/screen/Screen";
import { useAppDispatch } from "../../state/hooks";
import { showToday } from "../../state/slices/calendar";
import { BackupLine } from "./BackupLine";
import { CalendarHeader } from "./CalendarHeader";
import { Cast } from "./Cast";
import { FloatingActions } from "./FloatingActions";
import { Greeting } from "./Greeting";
import { GridFrame } from "./grid/GridFrame";
import { MonthLoader } from "./MonthLoader";
import { Months } from "./Months";
import { useIsCompact } from "./use-is-compact";

export function CalendarScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();

  // A tap on the tab that is already showing.
  useScrollToTop(useRef({ scrollToTop: () => dispatch(showToday()) }));

  return (
    <Screen header={<CalendarHeader />}>
      <MonthLoader />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        <Greeting isCompact={isCompact} />
        <BackupLine />
        <Cast isCompact={isCompact} />
        <GridFrame>{(geometry) => <Months geometry={geometry} />}</GridFrame>
      </ScrollView>
      <FloatingActions isCompact={isCompact} />
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1 } });

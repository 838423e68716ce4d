import { FIRST_YEAR, LAST_YEAR, yearOf, yearsFrom } from "@meetup/model";
import type { UnknownAction } from "@reduxjs/toolkit";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/controls/IconButton";
import { YearPicker } from "../../../components/period/PeriodPickers";
import { Header, HeaderAction } from "../../../components/screen/Header";
import { Screen } from "../../../components/screen/Screen";
import { useAppDispatch, useAppSelector } from "../../../state/hooks";
import { showMonth, showToday } from "../../../state/slices/calendar";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import type { ScreenProps } from "../../routes";
import { TitleButton } from "../TitleButton";
import { YearPage } from "./YearPage";

export function YearScreen({ navigation }: ScreenProps<"Year">): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const [year, setYear] = useState(yearOf(useAppSelector(({ calendar }) => calendar.month)));
  const [isChoosing, setIsChoosing] = useState(false);

  function show(wanted: number): void {
    setYear(Math.min(Math.max(wanted, FIRST_YEAR), LAST_YEAR));
    setIsChoosing(false);
  }

  function leave(turn?: UnknownAction): void {
    if (turn) dispatch(turn);
    navigation.goBack();
  }

  const title = (
    <View style={styles.title}>
      <IconButton label={text.year.previous} icon="left" repeats onPress={() => show(year - 1)} />
      <TitleButton
        title={String(year)}
        label={text.year.choose(year)}
        fontSize={19}
        mostSize={22}
        onPress={() => setIsChoosing(true)}
      />
      <IconButton label={text.year.next} icon="right" repeats onPress={() => show(year + 1)} />
    </View>
  );
  const header = (
    <Header
      leading={<IconButton label={text.common.close} icon="close" onPress={() => leave()} />}
      title={title}
      trailing={<HeaderAction label={text.calendar.today} onPress={() => leave(showToday())} />}
    />
  );
  return (
    <Screen header={header}>
      <YearPage year={year} onChoose={(month) => leave(showMonth(month))} />
      {isChoosing && (
        <YearPicker
          years={yearsFrom(FIRST_YEAR, LAST_YEAR)}
          year={year}
          onChoose={show}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone it needs some of the room that the header keeps for its sides.
  title: { flexDirection: "row", alignItems: "center", marginHorizontal: -SPACE.m },
});

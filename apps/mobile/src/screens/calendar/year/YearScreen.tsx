import { FIRST_YEAR, LAST_YEAR, yearOf } from "@meetup/model";
import type { UnknownAction } from "@reduxjs/toolkit";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../../app/routes";
import { Header, HeaderAction } from "../../../components/Header";
import { IconButton } from "../../../components/IconButton";
import { Screen } from "../../../components/Screen";
import { showMonth, showToday } from "../../../state/calendar";
import { useAppDispatch, useAppSelector } from "../../../state/hooks";
import { calendarText, yearText } from "../../../text/calendar";
import { SPACE } from "../../../theme/tokens";
import { TitleButton } from "../TitleButton";
import { YearChoices } from "./YearChoices";
import { YearMonths } from "./YearMonths";

export function YearScreen({ navigation }: ScreenProps<"Year">): ReactNode {
  const dispatch = useAppDispatch();
  const [year, setYear] = useState(yearOf(useAppSelector(({ calendar }) => calendar.month)));
  const [isChoosing, setIsChoosing] = useState(false);

  function show(wanted: number): void {
    setYear(Math.min(Math.max(wanted, FIRST_YEAR), LAST_YEAR));
    setIsChoosing(false);
  }

  function leave(turn?: UnknownAction): void {
    if (!navigation.isFocused()) return;
    if (turn) dispatch(turn);
    navigation.goBack();
  }

  const title = (
    <View style={styles.title}>
      <IconButton label={yearText.previous} icon="left" onPress={() => show(year - 1)} />
      <TitleButton
        title={String(year)}
        label={yearText.choose(year)}
        fontSize={19}
        mostSize={22}
        onPress={() => setIsChoosing(!isChoosing)}
      />
      <IconButton label={yearText.next} icon="right" onPress={() => show(year + 1)} />
    </View>
  );
  const header = (
    <Header
      leading={<IconButton label={calendarText.close} icon="close" onPress={() => leave()} />}
      title={title}
      trailing={<HeaderAction label={calendarText.today} onPress={() => leave(showToday())} />}
    />
  );
  return (
    <Screen header={header}>
      {isChoosing ? (
        <YearChoices year={year} onChoose={show} />
      ) : (
        <YearMonths year={year} onChoose={(month) => leave(showMonth(month))} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone it needs some of the room that the header keeps for its sides.
  title: { flexDirection: "row", alignItems: "center", marginHorizontal: -SPACE.m },
});

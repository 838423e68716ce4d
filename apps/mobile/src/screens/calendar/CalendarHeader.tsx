import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Header } from "../../components/screen/Header";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { stepMonth } from "../../state/slices/calendar";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { capitalised } from "../../text/wording";
import { TYPE } from "../../theme/tokens";
import { usePreparedScreen } from "../use-prepared-screen";
import { SettingsButton } from "./SettingsButton";
import { TitleButton } from "./TitleButton";

// The three buttons and the margins, and the width of a letter as a share of its size.
const CONTROLS_WIDTH = 176;
const LETTER_WIDTH = 0.56;
const LONGEST_ENGLISH_TITLE = 14;

function MonthTitle(): ReactNode {
  const text = useText();
  const year = usePreparedScreen("Year", () => undefined);
  const { width } = useWindowDimensions();
  const month = useAppSelector(({ calendar }) => calendar.month);
  const title = capitalised(useFormats().monthTitle(month));
  const letters = Math.max(title.length, LONGEST_ENGLISH_TITLE);
  const fitting = Math.floor((width - CONTROLS_WIDTH) / (letters * LETTER_WIDTH));
  return (
    <TitleButton
      title={title}
      label={text.calendar.showYear(title)}
      fontSize={TYPE.title.fontSize}
      mostSize={fitting}
      {...year}
    />
  );
}

export function CalendarHeader(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const controls = (
    <>
      <IconButton
        label={text.calendar.previousMonth}
        icon="left"
        repeats
        onPress={() => dispatch(stepMonth(-1))}
      />
      <IconButton
        label={text.calendar.nextMonth}
        icon="right"
        repeats
        onPress={() => dispatch(stepMonth(1))}
      />
      <SettingsButton />
    </>
  );
  return <Header title={<MonthTitle />} trailing={controls} />;
}

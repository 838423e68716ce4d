import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { AddButton } from "../../components/AddButton";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { useAppSelector } from "../../state/hooks";
import { commonText } from "../../text/common";
import { useFormats } from "../../text/formats";
import { meetupText } from "../../text/meetups";
import { useAddMeetup } from "../meetups/use-add-meetup";

export function CalendarScreen(): ReactNode {
  const navigation = useNavigation();
  const { month, selectedDay } = useAppSelector((state) => state.calendar);
  const title = useFormats().monthTitle(month);
  const addMeetup = useAddMeetup();
  const settings = (
    <IconButton
      label={commonText.settings}
      icon="gear"
      onPress={() => navigation.navigate("Settings")}
    />
  );
  return (
    <Screen header={<Header title={title} trailing={settings} />}>
      <AddButton label={meetupText.add} onPress={() => addMeetup(selectedDay)} />
    </Screen>
  );
}

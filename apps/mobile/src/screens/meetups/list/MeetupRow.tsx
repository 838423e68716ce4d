import type { MeetupSummary } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MeetupGlance, useMeetupLabel } from "../../../components/MeetupGlance";
import { SwipeRow } from "../../../components/SwipeRow";
import { Text } from "../../../components/Text";
import { useFormats } from "../../../text/formats";
import { useDeleteMeetup } from "../use-delete-meetup";

export function MeetupRow({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const { id, startAt } = meetup;
  const navigation = useNavigation();
  const deleteMeetup = useDeleteMeetup();
  const weekday = useFormats().shortWeekday(startAt);
  const day = Number(startAt.slice(8, 10));
  const label = useMeetupLabel(meetup);

  function open(): void {
    navigation.dispatch(StackActions.push("Meetup", { meetupId: id }));
  }

  return (
    <SwipeRow
      label={`${weekday} ${day}, ${label}`}
      onPress={open}
      onDelete={() => void deleteMeetup(meetup)}
    >
      <View style={styles.day}>
        <Text kind="small" tone="secondary">
          {weekday}
        </Text>
        <Text kind="title">{day}</Text>
      </View>
      <MeetupGlance meetup={meetup} />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 36, alignSelf: "flex-start", alignItems: "center" },
});

import type { MeetupDetail, MeetupSummary } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Chip } from "../../../components/controls/Chip";
import { Text } from "../../../components/controls/Text";
import { useAppDispatch } from "../../../state/hooks";
import { confirmPlan } from "../../../state/queries/passed-plans";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { useDeleteMeetup } from "../use-delete-meetup";

interface Props {
  meetup: MeetupSummary | MeetupDetail;
  style: StyleProp<ViewStyle>;
  onDeleted?(): void;
}

/** A passed plan's question, and its three answers. */
export function DidItHappen({ meetup, style, onDeleted }: Props): ReactNode {
  const { question, yes, move, no } = useText().meetups.passed;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deleteMeetup = useDeleteMeetup();
  return (
    <View style={[styles.line, style]}>
      <Text kind="caption" style={styles.question}>
        {question}
      </Text>
      <View style={styles.answers}>
        <Chip label={yes} isLikely onPress={() => void dispatch(confirmPlan(meetup.id))} />
        <Chip
          label={move}
          onPress={() =>
            navigation.navigate("MeetupEditor", { meetupId: meetup.id, focus: "date" })
          }
        />
        <Chip
          label={no}
          onPress={() => void deleteMeetup(meetup).then((isGone) => isGone && onDeleted?.())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.s,
    paddingVertical: SPACE.m,
  },
  question: { flexShrink: 1 },
  answers: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: SPACE.s - 2 },
});

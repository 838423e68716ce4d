import type { MeetupDetail } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { useIsPlanned } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { capitalised, meetupTitle, purposeName } from "../../../text/wording";
import { SPACE } from "../../../theme/tokens";
import { useNameWidth } from "./use-name-width";

/** When, why, where, and what was written down. */
export function MeetupStory({ meetup }: { meetup: MeetupDetail }): ReactNode {
  const text = useText();
  const { startAt, place, purposeId, purposeLabel, memo, friends } = meetup;
  const areNamedInScene = useNameWidth(friends) !== null;
  const { fullDate, time } = useFormats();
  const isPlanned = useIsPlanned(startAt);
  const facts = [
    capitalised(fullDate(startAt)),
    time(startAt),
    purposeName(text, purposeId, purposeLabel),
  ];

  return (
    <>
      <View style={styles.heading}>
        {isPlanned && (
          <Text kind="label" tone="accent">
            {text.meetups.planned}
          </Text>
        )}
        <Text kind="caption" tone="secondary">
          {text.writing.line(place === "" ? [...facts, text.meetups.noPlace] : facts)}
        </Text>
        <Text role="heading" aria-level={2} kind="title" selectable>
          {meetupTitle(text, meetup)}
        </Text>
        {!areNamedInScene && (
          <Text kind="caption" tone="secondary">
            {text.writing.series(friends.map(({ name }) => name))}
          </Text>
        )}
      </View>
      {memo !== "" && (
        <Text kind="body" selectable>
          {memo}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACE.xs } });

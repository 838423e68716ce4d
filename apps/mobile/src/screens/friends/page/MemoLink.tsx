import { dateKeyOf, type DateKey, type LastMemo } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { SPACE } from "../../../theme/tokens";
import { useOpenMeetup } from "../../meetups/use-open-meetup";

interface Props {
  memo: LastMemo;
  lastMetOn: DateKey | undefined;
}

/** The last memo in full, which opens its meetup. */
export function MemoLink({ memo: { id, startAt, place, memo }, lastMetOn }: Props): ReactNode {
  const text = useText();
  const openMeetup = useOpenMeetup();
  const day = useFormats().dayNear(startAt, useToday());
  const { lastTime, lastMemo } = text.friendPage;
  const heading = text.writing.line(
    [dateKeyOf(startAt) === lastMetOn ? lastTime : lastMemo, day, place].filter(Boolean),
  );
  return (
    <Touch
      label={text.writing.series([heading, memo])}
      onPress={() => openMeetup(id)}
      style={styles.memo}
    >
      <Text kind="label" tone="secondary">
        {heading}
      </Text>
      <Text kind="body">{memo}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({ memo: { gap: SPACE.s - 2 } });

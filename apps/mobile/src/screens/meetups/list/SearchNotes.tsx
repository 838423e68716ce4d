import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/controls/Banner";
import { Text } from "../../../components/controls/Text";
import { useAnnouncement } from "../../../components/hooks/use-announcement";
import { useAppSelector } from "../../../state/hooks";
import { useIsHiddenQuery, useMatchCountQuery } from "../../../state/queries/browsing";
import { useText } from "../../../text/catalogue";
import { SPACE, TOUCH } from "../../../theme/tokens";
import { SelectButton } from "../select/SelectButton";
import { useOpenMeetup } from "../use-open-meetup";

export function MatchCount({ search }: { search: string }): ReactNode {
  const text = useText();
  const { data: count } = useMatchCountQuery(search);
  const matches = count ? text.list.matches(count) : "";
  const spoken = useAnnouncement(matches, "changes");
  // The space holds the line open, so that the rows don't move when the count arrives.
  return (
    <View style={styles.line}>
      <Text {...spoken} kind="small" tone="secondary" style={styles.count}>
        {matches || "\u00a0"}
      </Text>
      <SelectButton />
    </View>
  );
}

/** Owns up to a meetup that was saved during this search, and doesn't match it. */
export function HiddenSave({ search }: { search: string }): ReactNode {
  const text = useText();
  const openMeetup = useOpenMeetup();
  const saved = useAppSelector(({ browsing }) => browsing.lastSaved);
  const [savedBefore] = useState(saved);
  const id = saved === savedBefore ? undefined : saved?.id;
  const { currentData: isHidden } = useIsHiddenQuery({ search, id: id ?? "" }, { skip: !id });
  if (!id || !isHidden) return null;
  return (
    <View style={styles.saved}>
      <Banner
        key={id}
        message={text.list.savedButHidden}
        action={text.list.openSaved}
        onPress={() => openMeetup(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH,
    marginRight: -SPACE.m,
    marginBottom: -SPACE.xs,
  },
  count: { flex: 1 },
  saved: { paddingTop: SPACE.s - 2 },
});

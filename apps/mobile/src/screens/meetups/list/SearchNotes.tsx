import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Announcement } from "../../../components/Announcement";
import { Button } from "../../../components/Button";
import { Text } from "../../../components/Text";
import { useAppSelector } from "../../../state/hooks";
import { useIsHiddenQuery, useMatchCountQuery } from "../../../state/queries/browsing";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { useOpenMeetup } from "../use-open-meetup";

export function MatchCount({ search }: { search: string }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { data: count } = useMatchCountQuery(search);
  // The space holds the line open, so that the rows don't move when the count arrives.
  return (
    <Text aria-live="polite" kind="small" tone="secondary" style={styles.count}>
      {count ? text.list.matches(count) : "\u00a0"}
    </Text>
  );
}

/** Owns up to a meetup that was saved during this search, and doesn't match it. */
export function HiddenSave({ search }: { search: string }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const openMeetup = useOpenMeetup();
  const saved = useAppSelector(({ browsing }) => browsing.lastSaved);
  const [savedBefore] = useState(saved);
  const id = saved === savedBefore ? undefined : saved?.id;
  const { currentData: isHidden } = useIsHiddenQuery({ search, id: id ?? "" }, { skip: !id });
  if (!id || !isHidden) return null;
  return (
    <View style={styles.saved}>
      <View style={styles.message}>
        <Announcement key={id} message={text.list.savedButHidden} tone="text" />
      </View>
      <Button look="strong" label={text.list.openSaved} onPress={() => openMeetup(id)} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  count: { paddingTop: SPACE.s },
  saved: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    marginTop: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
    backgroundColor: palette.selection,
  },
  message: { flex: 1, paddingVertical: SPACE.s },
}));

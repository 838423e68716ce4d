import { monthKeyOf } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { Character } from "../../../components/diary/Character";
import { Prop } from "../../../components/diary/Prop";
import { useToday } from "../../../state/hooks";
import { useBirthdays } from "../../../state/queries/calendar";
import { useText } from "../../../text/catalogue";
import { HAT } from "../../../theme/prop-art";
import { BAR_TEXT_SCALE, SPACE } from "../../../theme/tokens";
import { PlanButton } from "../../friends/PlanButton";
import { useOpenFriend } from "../../friends/use-open-friend";
import type { ShownDay } from "./shown-day";

/** A row for each friend whose birthday it is, with Plan while there is something to plan. */
export function DayBirthdays({ day, meetups }: ShownDay): ReactNode {
  const text = useText();
  const openFriend = useOpenFriend();
  const today = useToday();
  const metIds = meetups?.flatMap(({ friends }) => friends.map(({ id }) => id)) ?? [];
  const celebrated = useBirthdays(monthKeyOf(day)).get(day);
  return celebrated?.map((friend) => {
    const words = text.calendar.birthdayOf(friend.name);
    return (
      <View key={friend.id} style={styles.row}>
        <Touch label={words} onPress={() => openFriend(friend.id)} style={styles.who}>
          <Prop art={HAT} size={32}>
            <Character look={friend} size={32} />
          </Prop>
          <Text kind="excerpt" maxFontSizeMultiplier={BAR_TEXT_SCALE} style={styles.words}>
            {words}
          </Text>
        </Touch>
        {day >= today && !metIds.includes(friend.id) && <PlanButton friend={friend} day={day} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.s,
    paddingTop: SPACE.xs,
  },
  who: { flexGrow: 1, flexBasis: 180, flexDirection: "row", alignItems: "center", gap: SPACE.m },
  words: { flex: 1 },
});

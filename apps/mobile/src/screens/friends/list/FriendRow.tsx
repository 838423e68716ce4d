import {
  birthdayIn,
  dateKeyOf,
  daysBetween,
  excerptAround,
  isArchived,
  yearOf,
  type ListedFriend,
  type WallTime,
} from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { marked } from "../../../components/controls/Marked";
import { Text } from "../../../components/controls/Text";
import { FriendSummary } from "../../../components/diary/FriendSummary";
import { Prop } from "../../../components/diary/Prop";
import { SwipeRow } from "../../../components/lists/SwipeRow";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { CAKE } from "../../../theme/prop-art";
import { SPACE } from "../../../theme/tokens";
import { askToDeleteFriend } from "../ask-to-delete-friend";
import { useOpenFriend } from "../use-open-friend";
import { CountButton } from "./CountButton";

const WEEK = 7;
const BIRTHDAY_NOTICE_DAYS = 14;

interface Standing {
  /** When you last met, when you next will, and whether they are archived. */
  lines: string[];
  /** Blank unless it is near. */
  birthday: string;
}

function useStanding(friend: ListedFriend): Standing {
  const text = useText();
  const today = useToday();
  const { shortDayNear, weekday } = useFormats();
  const { lastMetAt: last, nextPlanAt: next, nextPlanPlace: place } = friend;
  // The row is narrow, and a line that breaks does so before the date.
  const date = (time: WallTime): string => shortDayNear(time, today).replaceAll(" ", "\u00a0");
  const coming = (time: WallTime): [daysAhead: number, day: string] => {
    const days = daysBetween(today, dateKeyOf(time));
    return [days, days < WEEK ? weekday(time) : date(time)];
  };
  const lines = [
    last === null
      ? text.friends.notMetYet
      : text.friends.lastMet(daysBetween(dateKeyOf(last), today), date(last)),
  ];
  if (next !== null) {
    const when = text.friends.nextPlan(...coming(next));
    lines.push(text.writing.line(place ? [when, place] : [when]));
  }
  const birthday = [0, 1]
    .map((ahead) => birthdayIn(friend, yearOf(today) + ahead))
    .find((day) => day !== null && day >= today);
  const isNear = birthday && daysBetween(today, birthday) <= BIRTHDAY_NOTICE_DAYS;
  if (isArchived(friend)) lines.push(text.friendPage.archived);
  return { lines, birthday: isNear ? text.friends.birthday.soon(...coming(birthday)) : "" };
}

interface Props {
  friend: ListedFriend;
  /** Of a search. The row shows the part of the note that has any. */
  words: readonly string[];
}

export function FriendRow({ friend, words }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openFriend = useOpenFriend();
  const { lines, birthday } = useStanding(friend);
  const excerpt = words.length > 0 ? excerptAround(friend.note, words) : "";
  return (
    <SwipeRow
      id={friend.id}
      label={text.writing.series([friend.name, ...lines, birthday, excerpt].filter(Boolean))}
      onPress={() => navigation.navigate("FriendEditor", { friendId: friend.id })}
      onDelete={() => void dispatch(askToDeleteFriend(friend, text))}
      beside={(press) => (
        <CountButton friend={friend} onPress={() => press(() => openFriend(friend.id))} />
      )}
    >
      <FriendSummary friend={friend} detail={lines.join("\n")} faceSize={44}>
        {birthday !== "" && (
          <View style={styles.birthday}>
            <Prop art={CAKE} size={18} />
            <Text kind="label" style={styles.words}>
              {birthday}
            </Text>
          </View>
        )}
        {excerpt !== "" && (
          <Text kind="excerpt" numberOfLines={3}>
            {marked(excerpt, words)}
          </Text>
        )}
      </FriendSummary>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  birthday: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  words: { flex: 1, paddingTop: 2 },
});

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
import { marked } from "../../../components/controls/Marked";
import { Text } from "../../../components/controls/Text";
import { FriendSummary } from "../../../components/diary/FriendSummary";
import { SwipeRow } from "../../../components/lists/SwipeRow";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { askToDeleteFriend } from "../ask-to-delete-friend";
import { useOpenFriend } from "../use-open-friend";
import { CountButton } from "./CountButton";

const WEEK = 7;
const BIRTHDAY_NOTICE_DAYS = 14;

/** A line each: when you last met, when you next will, a near birthday, and whether they are archived. */
function useStanding(friend: ListedFriend): string[] {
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
  if (birthday && daysBetween(today, birthday) <= BIRTHDAY_NOTICE_DAYS)
    lines.push(text.friends.birthday.soon(...coming(birthday)));
  if (isArchived(friend)) lines.push(text.friendPage.archived);
  return lines;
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
  const standing = useStanding(friend);
  const excerpt = words.length > 0 ? excerptAround(friend.note, words) : "";
  return (
    <SwipeRow
      id={friend.id}
      label={text.writing.series([friend.name, ...standing, excerpt].filter(Boolean))}
      onPress={() => navigation.navigate("FriendEditor", { friendId: friend.id })}
      onDelete={() => void dispatch(askToDeleteFriend(friend, text))}
      beside={(press) => (
        <CountButton friend={friend} onPress={() => press(() => openFriend(friend.id))} />
      )}
    >
      <FriendSummary friend={friend} detail={standing.join("\n")} faceSize={44}>
        {excerpt !== "" && (
          <Text kind="excerpt" numberOfLines={3}>
            {marked(excerpt, words)}
          </Text>
        )}
      </FriendSummary>
    </SwipeRow>
  );
}

import {
  dateKeyOf,
  daysBetween,
  isArchived,
  type ListedFriend,
  type WallTime,
} from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FriendSummary } from "../../../components/FriendSummary";
import { SwipeRow } from "../../../components/SwipeRow";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { askToDeleteFriend } from "../ask-to-delete-friend";
import { useOpenFriend } from "../use-open-friend";
import { CountButton } from "./CountButton";

const WEEK = 7;

/** A line each: when you last met, when you next will, and whether they are archived. */
function useStanding(friend: ListedFriend): string[] {
  const text = useText();
  const today = useToday();
  const { shortDayNear, weekday } = useFormats();
  const { lastMetAt: last, nextPlanAt: next } = friend;
  // The row is narrow, and a line that breaks does so before the date.
  const date = (time: WallTime): string => shortDayNear(time, today).replaceAll(" ", "\u00a0");
  const lines = [
    last === null
      ? text.friends.notMetYet
      : text.friends.lastMet(daysBetween(dateKeyOf(last), today), date(last)),
  ];
  if (next !== null) {
    const days = daysBetween(today, dateKeyOf(next));
    lines.push(text.friends.nextPlan(days, days < WEEK ? weekday(next) : date(next)));
  }
  if (isArchived(friend)) lines.push(text.friendPage.archived);
  return lines;
}

export function FriendRow({ friend }: { friend: ListedFriend }): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openFriend = useOpenFriend();
  const standing = useStanding(friend);
  return (
    <SwipeRow
      id={friend.id}
      label={text.writing.series([friend.name, ...standing])}
      onPress={() => navigation.navigate("FriendEditor", { friendId: friend.id })}
      onDelete={() => void dispatch(askToDeleteFriend(friend, text))}
      beside={(press) => (
        <CountButton friend={friend} onPress={() => press(() => openFriend(friend.id))} />
      )}
    >
      <FriendSummary friend={friend} detail={standing.join("\n")} faceSize={44} />
    </SwipeRow>
  );
}

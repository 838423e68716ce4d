import type { FriendOverview } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FriendSummary } from "../../components/FriendSummary";
import { SwipeRow } from "../../components/SwipeRow";
import { useAppDispatch } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { askToDeleteFriend } from "./ask-to-delete-friend";
import { CountButton } from "./CountButton";

export function FriendRow({ friend }: { friend: FriendOverview }): ReactNode {
  const text = useText();
  const { id, name, lastMetAt } = friend;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { shortDate } = useFormats();
  const history =
    lastMetAt === null ? text.friends.notMetYet : text.friends.lastMet(shortDate(lastMetAt));
  return (
    <SwipeRow
      label={`${name}, ${history}`}
      onPress={() => navigation.navigate("FriendEditor", { friendId: id })}
      onDelete={() => void dispatch(askToDeleteFriend(friend, text))}
      beside={<CountButton friend={friend} />}
    >
      <FriendSummary friend={friend} detail={history} faceSize={44} />
    </SwipeRow>
  );
}

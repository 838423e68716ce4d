import { FRIEND_ORDERS, type FriendOrder } from "@meetup/model";
import type { ReactNode } from "react";
import { HeaderAction } from "../../../components/screen/Header";
import { useText } from "../../../text/catalogue";

interface Props {
  order: FriendOrder;
  onChange(order: FriendOrder): void;
}

/** Names the list's order. A tap goes on to the next. */
export function SortButton({ order, onChange }: Props): ReactNode {
  const text = useText();
  const next = FRIEND_ORDERS[FRIEND_ORDERS.indexOf(order) + 1] ?? FRIEND_ORDERS[0];
  return (
    <HeaderAction
      icon="sort"
      label={text.friends.order[order]}
      onPress={() => onChange(next)}
      repeats
    />
  );
}

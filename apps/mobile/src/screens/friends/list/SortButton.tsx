import { FRIEND_ORDERS, type FriendOrder } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { BAR_TEXT_SCALE } from "../../../components/Header";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

interface Props {
  order: FriendOrder;
  onChange(order: FriendOrder): void;
}

/** Names the list's order. A tap goes on to the next. */
export function SortButton({ order, onChange }: Props): ReactNode {
  const text = useText();
  const next = FRIEND_ORDERS[FRIEND_ORDERS.indexOf(order) + 1] ?? FRIEND_ORDERS[0];
  return (
    <View style={styles.place}>
      <Button
        icon="sort"
        label={text.friends.order[order]}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={() => onChange(next)}
        repeats
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: SPACE.m } });

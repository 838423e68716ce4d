import type { ListOrder } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { BAR_TEXT_SCALE } from "../../../components/Header";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

/** Names the order that a tap switches to. */
export function OrderButton({
  order,
  onChange,
}: {
  order: ListOrder;
  onChange(order: ListOrder): void;
}): ReactNode {
  const text = useText();
  const other = order === "newest" ? "oldest" : "newest";
  return (
    <View style={styles.place}>
      <Button
        icon="sort"
        label={text.list.order[other]}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={() => onChange(other)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: SPACE.m } });

import { otherOrder, type ListOrder } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { BAR_TEXT_SCALE } from "../../../components/Header";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

/** Names the present order, which a tap turns round. */
export function OrderButton({
  order,
  onChange,
}: {
  order: ListOrder;
  onChange(order: ListOrder): void;
}): ReactNode {
  const text = useText();
  return (
    <View style={styles.place}>
      <Button
        icon="sort"
        label={text.list.order[order]}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={() => onChange(otherOrder(order))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { paddingHorizontal: SPACE.m } });

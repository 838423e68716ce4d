import { otherOrder, type ListOrder } from "@meetup/model";
import type { ReactNode } from "react";
import { HeaderAction } from "../../../components/screen/Header";
import { useText } from "../../../text/catalogue";

interface Props {
  order: ListOrder;
  onChange(order: ListOrder): void;
}

/** Names the present order, which a tap turns round. */
export function OrderButton({ order, onChange }: Props): ReactNode {
  const label = useText().list.order[order];
  return <HeaderAction icon="sort" label={label} onPress={() => onChange(otherOrder(order))} />;
}

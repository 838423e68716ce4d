import { useState, type ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { Button } from "../controls/Button";

const AT_A_TIME = 50;

interface Props<Item> {
  items: readonly Item[];
  atFirst: number;
  children(item: Item, index: number): ReactNode;
}

/** The start of a list that may be very long, and a button for more. */
export function SomeOf<Item>({ items, atFirst, children }: Props<Item>): ReactNode {
  const text = useText();
  const [shown, setShown] = useState(atFirst);
  const more = Math.min(items.length - shown, AT_A_TIME);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <Button label={text.common.showMore(more)} onPress={() => setShown(shown + more)} />
      )}
    </>
  );
}

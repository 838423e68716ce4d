import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { Button } from "../controls/Button";

const AT_A_TIME = 50;
// Drawing more than this in one go would stall the screen.
const MOST_AT_ONCE = 400;

interface Props<Item> {
  items: readonly Item[];
  atFirst: number;
  /** Names a button that shows all the rest with one tap. */
  allLabel?: string;
  children(item: Item, index: number): ReactNode;
}

/** The start of a list that may be very long, and a button for more. */
export function SomeOf<Item>({ items, atFirst, allLabel, children }: Props<Item>): ReactNode {
  const text = useText();
  const [shown, setShown] = useState(atFirst);
  const rest = items.length - shown;
  const showsAll = allLabel !== undefined && rest <= MOST_AT_ONCE;
  const more = showsAll ? rest : Math.min(rest, AT_A_TIME);
  const label = showsAll ? allLabel : text.common.showMore(more);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {more > 0 && (
        <View style={showsAll && styles.all}>
          <Button label={label} onPress={() => setShown(shown + more)} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ all: { width: "100%", alignItems: "flex-start" } });

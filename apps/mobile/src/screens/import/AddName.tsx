import { nameKey, readNames } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { useText } from "../../text/catalogue";
import { NamesField } from "../friends/quick-add/NamesField";
import { withTicks, type ChangeChoices } from "./choices";

/** People to look for in a calendar's titles. */
export function AddName({ onChange }: { onChange: ChangeChoices }): ReactNode {
  const text = useText();
  const [typed, setTyped] = useState("");
  const [isMissing, setIsMissing] = useState(false);

  function add(list: string): void {
    const { names, rest } = readNames(list);
    setIsMissing(names.length === 0);
    setTyped(rest);
    if (names.length === 0) return;
    onChange((choices) =>
      withTicks({ ...choices, added: [...choices.added, ...names] }, names.map(nameKey), true),
    );
  }

  return (
    <View>
      <NamesField
        value={typed}
        error={isMissing && typed === "" ? text.problems.name.required : undefined}
        onChange={setTyped}
        onEnter={add}
      />
      <View style={styles.action}>
        <Button label={text.importing.addName} icon="plus" onPress={() => add(typed)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ action: { alignItems: "flex-start" } });

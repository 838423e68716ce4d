import { checkCharacter, nameKey, TEXT_LIMITS, type Problem } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { TextField } from "../../components/form/TextField";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import { withTicks, type ChangeChoices } from "./choices";

/** Somebody to look for in a calendar's titles. */
export function AddName({ onChange }: { onChange: ChangeChoices }): ReactNode {
  const text = useText();
  const [typed, setTyped] = useState("");
  const [problem, setProblem] = useState<Problem>();

  function add(): void {
    const checked = checkCharacter({ name: typed, colorIndex: 0, faceIndex: 0 });
    setProblem(checked.ok ? undefined : checked.problems.name);
    if (!checked.ok) return;
    const { name } = checked.value;
    onChange((choices) =>
      withTicks({ ...choices, added: [...choices.added, name] }, [nameKey(name)], true),
    );
    setTyped("");
  }

  return (
    <View>
      <TextField
        label={text.importing.name}
        value={typed}
        limit={TEXT_LIMITS.name}
        error={problemMessage(text.problems.name, problem)}
        autoCapitalize="words"
        submitBehavior="submit"
        onChangeText={setTyped}
        onSubmitEditing={add}
      />
      <View style={styles.action}>
        <Button label={text.importing.addName} icon="plus" onPress={add} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ action: { alignItems: "flex-start" } });

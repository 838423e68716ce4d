import type { ReactNode } from "react";
import { View } from "react-native";
import { Touch } from "../../components/controls/Touch";
import { Field } from "../../components/form/Field";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";

interface Props {
  label: string;
  names: readonly string[];
  chosen: number;
  onChoose(index: number): void;
  draw(index: number): ReactNode;
}

/** The colours, or the faces, in two even rows. */
export function LookChoices({ label, names, chosen, onChoose, draw }: Props): ReactNode {
  const styles = useStyles();
  const width = `${Math.floor(20_000 / names.length) / 100}%` as const;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {names.map((name, index) => (
          <Touch
            key={name}
            role="radio"
            label={name}
            aria-checked={index === chosen}
            onPress={() => onChoose(index)}
            style={[styles.option, index === chosen && styles.chosen, { width }]}
          >
            {draw(index)}
          </Touch>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  options: { flexDirection: "row", flexWrap: "wrap" },
  option: {
    alignItems: "center",
    paddingVertical: SPACE.s - 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.control + 4,
  },
  chosen: chosenStyle(palette),
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { Field } from "../../components/Field";
import { Touch } from "../../components/Touch";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: number;
  onChoose(index: number): void;
  draw(option: Option, index: number): ReactNode;
}

/** The colours, or the faces, in two even rows. */
export function LookChoices<Option extends { name: string }>({
  label,
  options,
  chosen,
  onChoose,
  draw,
}: Props<Option>): ReactNode {
  const styles = useStyles();
  const width = `${Math.floor(20_000 / options.length) / 100}%` as const;
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option, index) => (
          <Touch
            key={option.name}
            role="radio"
            label={option.name}
            aria-checked={index === chosen}
            onPress={() => onChoose(index)}
            style={[styles.option, index === chosen && styles.chosen, { width }]}
          >
            {draw(option, index)}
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
  chosen: { borderColor: palette.accent, backgroundColor: palette.selection },
}));

import type { Person } from "@meetup/import";
import { isSameName } from "@meetup/model";
import type { ReactNode } from "react";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { Character } from "../../components/diary/Character";
import { useText } from "../../text/catalogue";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";

export function PersonChip({ person, onPress }: { person: Person; onPress(): void }): ReactNode {
  const styles = useStyles();
  const { importing, writing } = useText();
  const { isTicked, look, entryCount } = person;
  const isRenamed = !person.isTooLong && !isSameName(person.written, person.name);
  const plainName = person.isTooLong ? person.written : person.name;
  const name = isRenamed ? importing.takenAs(person.written, person.name) : plainName;
  return (
    <Touch
      role="checkbox"
      label={importing.person(name, entryCount)}
      aria-checked={isTicked}
      onPress={onPress}
      style={[styles.chip, isTicked && styles.ticked]}
    >
      {isTicked && <Character look={look} size={24} />}
      <Text
        kind="caption"
        tone={isTicked ? "accent" : "text"}
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
      <Text kind="caption" tone="secondary">
        {writing.figure(entryCount)}
      </Text>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s - 2,
    paddingHorizontal: SPACE.l - 2,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  ticked: { paddingLeft: SPACE.s, ...chosenStyle(palette) },
  name: { flexShrink: 1 },
}));

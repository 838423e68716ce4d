import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";

interface Props {
  count: number;
  isOpen: boolean;
  onToggle(): void;
}

/** The line at the end of the list, behind which archived friends sit. */
export function ArchiveFold({ count, isOpen, onToggle }: Props): ReactNode {
  const label = useText().friends.archivedCount(count);
  return (
    <Touch label={label} aria-expanded={isOpen} onPress={onToggle} style={styles.fold}>
      <Text kind="label" tone="secondary">
        {label}
      </Text>
      <Icon name={isOpen ? "down" : "right"} tone="secondary" size={15} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  fold: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    marginTop: SPACE.s,
    paddingHorizontal: SPACE.l,
  },
});

import type { MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { capitalised } from "../../../text/wording";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

interface Props {
  month: MonthKey;
  /** Makes it a button. */
  onPress?(month: MonthKey): void;
}

export function MonthHeading({ month, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const title = capitalised(useFormats().monthTitle(month));
  if (!onPress) {
    return (
      <Text role="heading" aria-level={2} kind="label" tone="secondary" style={styles.plain}>
        {title}
      </Text>
    );
  }
  return (
    <View role="heading" aria-level={2} style={styles.band}>
      <Touch label={text.list.jump(title)} onPress={() => onPress(month)} style={styles.button}>
        <Text kind="label" tone="accent">
          {title}
        </Text>
        <Icon name="down" size={16} />
      </Touch>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  plain: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
  // Rows pass beneath it.
  band: { backgroundColor: palette.page },
  button: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, paddingHorizontal: SPACE.l },
}));

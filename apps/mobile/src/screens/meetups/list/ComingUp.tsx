import type { Plans } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { CountBadge } from "../../../components/diary/CountBadge";
import { Faces } from "../../../components/diary/Faces";
import { useTextRoom } from "../../../components/hooks/use-text-room";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

const MOST_FACES = 3;
/** With less room than this, the words need the whole line. */
const ROOM_FOR_FACES = 280;

interface Props {
  plans: Plans;
  isOpen: boolean;
  onPress(): void;
}

/** The line that plans fold into, with the first faces to be met. */
export function ComingUp({ plans, isOpen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const showsFaces = useTextRoom() > ROOM_FOR_FACES;
  return (
    <Touch
      label={text.list.comingUpName(plans.count)}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.line}
    >
      <Text kind="strong" style={styles.title}>
        {text.list.comingUp}
      </Text>
      <CountBadge count={plans.count} />
      <View style={styles.faces}>
        {showsFaces && <Faces friends={plans.friends.slice(0, MOST_FACES)} />}
      </View>
      <View style={isOpen && styles.turned}>
        <Icon name="down" tone="secondary" size={20} />
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  title: { flexShrink: 1 },
  faces: { flexGrow: 1, flexDirection: "row", justifyContent: "flex-end", gap: 2 },
  turned: { transform: [{ rotate: "180deg" }] },
}));

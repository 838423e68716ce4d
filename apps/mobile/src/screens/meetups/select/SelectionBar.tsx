import type { BulkChange } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Touch } from "../../../components/controls/Touch";
import { confirm } from "../../../device/dialogs/confirm";
import { useAppDispatch } from "../../../state/hooks";
import { deleteMeetups } from "../../../state/queries/selecting";
import { useText } from "../../../text/catalogue";
import { FOOT_BAR_BUTTON, footBarStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE } from "../../../theme/tokens";
import type { Selection } from "./use-selection";

export interface SelectionBarProps {
  selection: Selection;
  /** Said first when Delete asks. */
  deleteWarning?(this: void, count: number): string;
}

/** What can be done to the selected meetups. It stands where the tab bar does. */
export function SelectionBar({
  selection: { ids, stop },
  deleteWarning,
}: SelectionBarProps): ReactNode {
  const styles = useStyles();
  const { common, editor, selecting } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom;

  const opens = (kind: BulkChange["kind"]) => (): void =>
    navigation.navigate("ChangeMeetups", { kind, ids });

  async function askToDelete(): Promise<void> {
    const question = selecting.deleteQuestion(ids.length);
    const message = [deleteWarning?.(ids.length), question.message].join(" ").trim();
    const isSure = await confirm({ ...question, message });
    if (isSure && (await dispatch(deleteMeetups(ids)))) stop();
  }

  const actions = [
    { icon: "tag", tone: "accent", label: editor.purpose, act: opens("purpose") },
    { icon: "pin", tone: "accent", label: editor.place, act: opens("place") },
    { icon: "people", tone: "accent", label: editor.friends, act: opens("addFriends") },
    { icon: "trash", tone: "danger", label: common.delete, act: () => void askToDelete() },
  ] as const;

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {actions.map(({ icon, tone, label, act }) => (
        <Touch
          key={icon}
          label={label}
          disabled={ids.length === 0}
          onPress={act}
          style={[styles.action, ids.length === 0 && styles.idle]}
        >
          <Icon name={icon} tone={tone} />
          <Text kind="tab" tone={tone} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { flexDirection: "row", marginTop: "auto", ...footBarStyle(palette) },
  action: FOOT_BAR_BUTTON,
  idle: { opacity: 0.4 },
}));

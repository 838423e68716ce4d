import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Icon } from "../../components/Icon";
import { confirm } from "../../device/confirm";
import { useAppDispatch } from "../../state/hooks";
import { showNotice } from "../../state/notice";
import { eraseDiary } from "../../state/settings";
import { eraseText } from "../../text/settings";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

// So that a double tap can't answer both questions.
const PAUSE_MS = 400;

async function confirmTwice(): Promise<boolean> {
  if (!(await confirm(eraseText.first))) return false;
  await new Promise<void>((resolve) => setTimeout(resolve, PAUSE_MS));
  return confirm(eraseText.second);
}

export function EraseSection(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  async function erase(): Promise<void> {
    if (!(await confirmTwice()) || !(await dispatch(eraseDiary()))) return;
    // New tabs, which remember no search, scroll position or open sheet.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    dispatch(showNotice(eraseText.done));
  }

  return (
    <SettingsSection title={eraseText.title} note={eraseText.hint}>
      <SettingsRow
        title={eraseText.action}
        tone="danger"
        leading={<Icon name="trash" tone="danger" size={20} />}
        onPress={() => void erase()}
      />
    </SettingsSection>
  );
}

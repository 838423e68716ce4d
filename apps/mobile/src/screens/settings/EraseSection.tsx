import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { confirmErase } from "../../components/confirm-erase";
import { Icon } from "../../components/Icon";
import { useAppDispatch } from "../../state/hooks";
import { showNotice } from "../../state/notice";
import { eraseDiary } from "../../state/queries/diary";
import { useText } from "../../text/catalogue";
import { RecentProblems } from "./RecentProblems";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function EraseSection(): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  async function erase(): Promise<void> {
    if (!(await confirmErase(text)) || !(await dispatch(eraseDiary()))) return;
    // New tabs, which remember no search, scroll position or open sheet.
    navigation.reset({ routes: [{ name: "Tabs" }] });
    dispatch(showNotice("erased"));
  }

  return (
    <SettingsSection title={text.erase.title} note={text.erase.hint}>
      <RecentProblems />
      <SettingsRow
        title={text.erase.action}
        tone="danger"
        leading={<Icon name="trash" tone="danger" size={20} />}
        onPress={() => void erase()}
      />
    </SettingsSection>
  );
}

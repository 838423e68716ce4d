import type { ReactNode } from "react";
import { Icon } from "../../components/controls/Icon";
import { confirmErase } from "../../components/diary/confirm-erase";
import { useErase } from "../../state/jobs/erase";
import { useText } from "../../text/catalogue";
import { RecentProblems } from "./RecentProblems";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function EraseSection(): ReactNode {
  const text = useText();
  const erase = useErase();

  async function askToErase(): Promise<void> {
    if (await confirmErase(text)) erase();
  }

  return (
    <SettingsSection title={text.erase.title} note={text.erase.hint}>
      <RecentProblems />
      <SettingsRow
        title={text.erase.action}
        tone="danger"
        leading={<Icon name="trash" tone="danger" size={20} />}
        onPress={() => void askToErase()}
      />
    </SettingsSection>
  );
}

import type { Preferences } from "@meetup/model";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { SettingsSection } from "./SettingsSection";
import { ToggleRow } from "./ToggleRow";
import { usePreferences } from "./use-preferences";

export function MemorySection({ stored }: { stored: Preferences }): ReactNode {
  const text = useText();
  const [shown, change] = usePreferences(stored);
  return (
    <SettingsSection title={text.settings.memories}>
      <ToggleRow
        label={text.settings.memoryToggle}
        hint={text.settings.memoryHint}
        isOn={shown.showsMemories}
        onChange={(showsMemories) => change({ showsMemories })}
      />
    </SettingsSection>
  );
}

import type { Preferences } from "@meetup/model";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";
import { Toggle } from "./Toggle";
import { usePreferences } from "./use-preferences";

export function MemorySection({ stored }: { stored: Preferences }): ReactNode {
  const text = useText();
  const [shown, change] = usePreferences(stored);
  return (
    <SettingsSection title={text.settings.memories}>
      <SettingsRow
        title={text.settings.memoryToggle}
        detail={text.settings.memoryHint}
        trailing={
          <Toggle
            label={text.settings.memoryToggle}
            isOn={shown.showsMemories}
            onChange={(showsMemories) => change({ showsMemories })}
          />
        }
      />
    </SettingsSection>
  );
}

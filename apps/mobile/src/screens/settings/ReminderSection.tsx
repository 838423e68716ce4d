import { REMINDER_DELAYS, type Preferences } from "@meetup/model";
import { startTransition, useOptimistic, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Field } from "../../components/Field";
import { Segments } from "../../components/Segments";
import { useAppDispatch } from "../../state/hooks";
import { savePreferences } from "../../state/writes";
import { settingsText } from "../../text/settings";
import { SPACE } from "../../theme/tokens";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";
import { Toggle } from "./Toggle";

interface Props {
  stored: Preferences;
  reread(): Promise<unknown>;
}

export function ReminderSection({ stored, reread }: Props): ReactNode {
  const dispatch = useAppDispatch();
  // A switch that waited for the database would spring back first.
  const [shown, show] = useOptimistic(stored);

  function change(changes: Partial<Preferences>): void {
    startTransition(async () => {
      show((before) => ({ ...before, ...changes }));
      if (await dispatch(savePreferences(changes))) await reread();
    });
  }

  return (
    <SettingsSection title={settingsText.reminders}>
      <SettingsRow
        title={settingsText.reminderToggle}
        detail={settingsText.reminderHint}
        trailing={
          <Toggle
            label={settingsText.reminderToggle}
            isOn={shown.reminderEnabled}
            onChange={(reminderEnabled) => change({ reminderEnabled })}
          />
        }
      />
      {shown.reminderEnabled && (
        <View style={styles.delay}>
          <Field label={settingsText.delay}>
            <Segments<Preferences["reminderDelayHours"]>
              label={settingsText.delay}
              options={REMINDER_DELAYS}
              chosen={shown.reminderDelayHours}
              labelOf={settingsText.hours}
              onChoose={(reminderDelayHours) => change({ reminderDelayHours })}
            />
          </Field>
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ delay: { paddingTop: SPACE.m } });

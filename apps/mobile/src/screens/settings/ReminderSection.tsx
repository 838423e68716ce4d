import { REMINDER_DELAYS, type Preferences } from "@meetup/model";
import { startTransition, useOptimistic, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Field } from "../../components/Field";
import { Segments } from "../../components/Segments";
import { Text } from "../../components/Text";
import { abilities } from "../../device/abilities";
import { useAppDispatch } from "../../state/hooks";
import { savePreferencesAndReread } from "../../state/settings";
import { settingsText } from "../../text/settings";
import { SPACE } from "../../theme/tokens";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";
import { Toggle } from "./Toggle";

interface Props {
  stored: Preferences;
  /** The user has refused notifications. */
  isBlocked: boolean;
}

export function ReminderSection({ stored, isBlocked }: Props): ReactNode {
  const dispatch = useAppDispatch();
  // A switch that waited for the database would spring back first.
  const [shown, show] = useOptimistic(stored);

  function change(changes: Partial<Preferences>): void {
    startTransition(async () => {
      show((before) => ({ ...before, ...changes }));
      await dispatch(savePreferencesAndReread(changes));
    });
  }

  return (
    <SettingsSection
      title={settingsText.reminders}
      note={abilities.remindsWhileClosed ? undefined : settingsText.needsOpenPage}
    >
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
          {isBlocked && (
            <Text kind="small" tone="danger">
              {settingsText.remindersBlocked}
            </Text>
          )}
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ delay: { gap: SPACE.s, paddingTop: SPACE.m } });

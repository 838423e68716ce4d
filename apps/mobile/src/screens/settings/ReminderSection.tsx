import { REMINDER_DELAYS, type Preferences } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Segments } from "../../components/controls/Segments";
import { Text } from "../../components/controls/Text";
import { Field } from "../../components/form/Field";
import { abilities } from "../../device/settings/abilities";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { SettingsSection } from "./SettingsSection";
import { ToggleRow } from "./ToggleRow";
import { usePreferences } from "./use-preferences";

interface Props {
  stored: Preferences;
  /** The user has refused notifications. */
  isBlocked: boolean;
}

export function ReminderSection({ stored, isBlocked }: Props): ReactNode {
  const text = useText();
  const [shown, change] = usePreferences(stored);
  return (
    <SettingsSection
      title={text.settings.reminders}
      note={abilities.remindsWhileClosed ? undefined : text.settings.needsOpenPage}
    >
      <ToggleRow
        label={text.settings.reminderToggle}
        hint={text.settings.reminderHint}
        isOn={shown.reminderEnabled}
        onChange={(reminderEnabled) => change({ reminderEnabled })}
      />
      {shown.reminderEnabled && (
        <View style={styles.delay}>
          <Field label={text.settings.delay}>
            <Segments<Preferences["reminderDelayHours"]>
              label={text.settings.delay}
              options={REMINDER_DELAYS}
              chosen={shown.reminderDelayHours}
              labelOf={text.settings.hours}
              onChoose={(reminderDelayHours) => change({ reminderDelayHours })}
            />
          </Field>
          {isBlocked && abilities.reminds && (
            <Text kind="small" tone="danger">
              {text.settings.remindersBlocked}
            </Text>
          )}
        </View>
      )}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({ delay: { gap: SPACE.s, paddingTop: SPACE.m } });

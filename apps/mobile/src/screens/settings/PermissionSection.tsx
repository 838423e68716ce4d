import type { Permission } from "@meetup/diary";
import type { ReactNode } from "react";
import { Text } from "../../components/controls/Text";
import { abilities } from "../../device/settings/abilities";
import { openSystemSettings } from "../../device/settings/system-settings";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";
import type { Permissions } from "./use-permissions";

interface RowProps {
  title: string;
  permission: Permission | undefined;
  onAsk?(): void;
}

function PermissionRow({ title, permission, onAsk }: RowProps): ReactNode {
  const text = useText();
  const status = permission && text.permissions.status[permission];
  // iOS lists a permission in its settings only once the app has asked for it.
  const ask = permission === "undetermined" &&
    onAsk && { name: text.permissions.allow, run: onAsk };
  const open = { name: text.common.openSettings, run: openSystemSettings };
  const action = ask || (abilities.opensSystemSettings ? open : undefined);
  return (
    <SettingsRow
      title={title}
      detail={status}
      label={
        action && text.writing.series(status ? [title, status, action.name] : [title, action.name])
      }
      onPress={action?.run}
      trailing={
        action && (
          <Text kind="caption" tone="accent">
            {action.name}
          </Text>
        )
      }
    />
  );
}

export function PermissionSection({ permissions }: { permissions: Permissions }): ReactNode {
  const text = useText();
  return (
    <SettingsSection
      title={text.permissions.title}
      note={abilities.opensSystemSettings ? undefined : text.permissions.inBrowser}
    >
      {abilities.reminds && (
        <PermissionRow
          title={text.permissions.notifications}
          permission={permissions.notifications}
          onAsk={permissions.askForNotifications}
        />
      )}
      <PermissionRow title={text.permissions.photos} permission={permissions.photos} />
    </SettingsSection>
  );
}

import type { Permission } from "@meetup/diary";
import type { ReactNode } from "react";
import { Text } from "../../components/Text";
import { abilities } from "../../device/abilities";
import { openSystemSettings } from "../../device/system-settings";
import { permissionText } from "../../text/settings";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";
import type { Permissions } from "./use-permissions";

interface RowProps {
  title: string;
  permission: Permission | undefined;
  onAsk?(): void;
}

const OPEN_SETTINGS = { name: permissionText.openSettings, run: openSystemSettings };

function PermissionRow({ title, permission, onAsk }: RowProps): ReactNode {
  const status = permission && permissionText.status[permission];
  // iOS lists a permission in its settings only once the app has asked for it.
  const ask = permission === "undetermined" && onAsk && { name: permissionText.allow, run: onAsk };
  const action = ask || (abilities.opensSystemSettings ? OPEN_SETTINGS : undefined);
  return (
    <SettingsRow
      title={title}
      detail={status}
      label={action && [title, status, action.name].filter(Boolean).join(", ")}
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
  return (
    <SettingsSection
      title={permissionText.title}
      note={abilities.opensSystemSettings ? undefined : permissionText.inBrowser}
    >
      <PermissionRow
        title={permissionText.notifications}
        permission={permissions.notifications}
        onAsk={permissions.askForNotifications}
      />
      <PermissionRow title={permissionText.photos} permission={permissions.photos} />
    </SettingsSection>
  );
}

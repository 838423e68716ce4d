import type { ReactNode } from "react";
import type { ScreenProps } from "../../app/routes";
import { Character } from "../../components/Character";
import { BackButton, Header } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { useProfileQuery, usePurposesQuery } from "../../state/reads";
import { commonText } from "../../text/common";
import { friendText } from "../../text/friends";
import { BackupSection } from "./BackupSection";
import { EraseSection } from "./EraseSection";
import { PermissionSection } from "./PermissionSection";
import { PurposeSection } from "./PurposeSection";
import { ReminderSection } from "./ReminderSection";
import { SettingsRow } from "./SettingsRow";
import { usePermissions } from "./use-permissions";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const { data: profile } = useProfileQuery();
  const { data: purposes } = usePurposesQuery();
  const permissions = usePermissions();
  return (
    <Screen header={<Header title={commonText.settings} leading={<BackButton />} />}>
      {profile && purposes && (
        <Page>
          <SettingsRow
            label={`${profile.name}, ${friendText.myCharacter}`}
            title={profile.name}
            detail={friendText.myCharacter}
            isWritten
            leading={<Character look={profile} size={52} />}
            trailing={<Icon name="right" tone="secondary" size={18} />}
            onPress={() => navigation.navigate("MyCharacter")}
          />
          <ReminderSection
            stored={profile}

            isBlocked={permissions.notifications === "denied"}
          />
          <PurposeSection purposes={purposes} />
          <PermissionSection permissions={permissions} />
          <BackupSection />
          <EraseSection />
        </Page>
      )}
    </Screen>
  );
}

import type { ReactNode } from "react";
import { Character } from "../../components/Character";
import { BackButton, Header } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { useProfileQuery } from "../../state/queries/profile";
import { usePurposesQuery } from "../../state/queries/purposes";
import { useText } from "../../text/catalogue";
import { myName } from "../../text/wording";
import type { ScreenProps } from "../routes";
import { BackupSection } from "./BackupSection";
import { EraseSection } from "./EraseSection";
import { MemorySection } from "./MemorySection";
import { PermissionSection } from "./PermissionSection";
import { PurposeSection } from "./PurposeSection";
import { ReminderSection } from "./ReminderSection";
import { SettingsRow } from "./SettingsRow";
import { usePermissions } from "./use-permissions";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const text = useText();
  const { data: profile } = useProfileQuery();
  const { data: purposes } = usePurposesQuery();
  const permissions = usePermissions();
  return (
    <Screen header={<Header title={text.common.settings} leading={<BackButton />} />}>
      {profile && purposes && (
        <Page>
          <BackupSection />
          <SettingsRow
            label={text.writing.series([myName(text, profile.name), text.friends.myCharacter])}
            title={myName(text, profile.name)}
            detail={text.friends.myCharacter}
            isWritten
            leading={<Character look={profile} size={52} />}
            trailing={<Icon name="right" tone="secondary" size={18} />}
            onPress={() => navigation.navigate("MyCharacter")}
          />
          <ReminderSection
            stored={profile}

            isBlocked={permissions.notifications === "denied"}
          />
          <MemorySection stored={profile} />
          <PurposeSection purposes={purposes} />
          <PermissionSection permissions={permissions} />
          <EraseSection />
        </Page>
      )}
    </Screen>
  );
}

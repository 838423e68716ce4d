import type { ReactNode } from "react";
import { Icon } from "../../components/controls/Icon";
import { Character } from "../../components/diary/Character";
import { BackButton, Header } from "../../components/screen/Header";
import { Page } from "../../components/screen/Page";
import { ReadFailure } from "../../components/screen/ReadFailure";
import { Screen } from "../../components/screen/Screen";
import { useProfileQuery } from "../../state/queries/profile";
import { usePurposesQuery } from "../../state/queries/purposes";
import { useText } from "../../text/catalogue";
import { myName } from "../../text/wording";
import type { ScreenProps } from "../routes";
import { BackupSection } from "./BackupSection";
import { CopySection } from "./CopySection";
import { EraseSection } from "./EraseSection";
import { MemorySection } from "./MemorySection";
import { PermissionSection } from "./PermissionSection";
import { PurposeSection } from "./PurposeSection";
import { ReminderSection } from "./ReminderSection";
import { SettingsRow } from "./SettingsRow";
import { usePermissions } from "./use-permissions";

const OPTIONAL = { isOptional: true };

/** No failed read hides this screen, as a damaged diary needs its backup and Delete all data. */
export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  const text = useText();
  const { data: profile, isError: profileFailed } = useProfileQuery(undefined, OPTIONAL);
  const { data: purposes, isError: purposesFailed } = usePurposesQuery(undefined, OPTIONAL);
  const permissions = usePermissions();
  return (
    <Screen header={<Header title={text.common.settings} leading={<BackButton />} />}>
      {(profile || profileFailed) && (purposes || purposesFailed) && (
        <Page>
          <BackupSection />
          <CopySection />
          {profile && !profileFailed && (
            <>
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
            </>
          )}
          {purposes && !purposesFailed && <PurposeSection purposes={purposes} />}
          {(profileFailed || purposesFailed) && <ReadFailure />}
          <PermissionSection permissions={permissions} />
          <EraseSection />
        </Page>
      )}
    </Screen>
  );
}

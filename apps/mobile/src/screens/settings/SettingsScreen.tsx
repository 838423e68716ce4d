import type { ReactNode } from "react";
import type { ScreenProps } from "../../app/routes";
import { Button } from "../../components/Button";
import { BackButton, Header } from "../../components/Header";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { commonText } from "../../text/common";
import { friendText } from "../../text/friends";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactNode {
  return (
    <Screen header={<Header title={commonText.settings} leading={<BackButton />} />}>
      <Page>
        <Button label={friendText.myCharacter} onPress={() => navigation.navigate("MyCharacter")} />
      </Page>
    </Screen>
  );
}

import type { ReactNode } from "react";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { useAppDispatch } from "../../state/hooks";
import { useProfileQuery } from "../../state/reads";
import { savePreferences } from "../../state/writes";
import { friendText } from "../../text/friends";
import { CharacterForm } from "./CharacterForm";

export function MyCharacterScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { data: profile } = useProfileQuery();
  if (!profile) return <Screen header={<Header title={friendText.myCharacter} leading={null} />} />;
  return (
    <CharacterForm
      title={friendText.myCharacter}
      start={profile}
      onSave={(character) => dispatch(savePreferences(character))}
    />
  );
}

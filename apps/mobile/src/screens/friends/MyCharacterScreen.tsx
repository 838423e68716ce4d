import type { ReactNode } from "react";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { useAppDispatch } from "../../state/hooks";
import { savePreferences, useProfileQuery } from "../../state/queries/profile";
import { useText } from "../../text/catalogue";
import { myName } from "../../text/wording";
import { CharacterForm } from "./CharacterForm";

export function MyCharacterScreen(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { data: profile } = useProfileQuery();
  if (!profile)
    return <Screen header={<Header title={text.friends.myCharacter} leading={null} />} />;
  return (
    <CharacterForm
      title={text.friends.myCharacter}
      start={{ ...profile, name: myName(text, profile.name) }}
      onSave={(character) => dispatch(savePreferences(character))}
    />
  );
}

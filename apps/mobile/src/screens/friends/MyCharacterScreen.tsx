import type { ReactNode } from "react";
import { NotReady } from "../../components/NotReady";
import { useAppDispatch } from "../../state/hooks";
import { savePreferences, useProfileQuery } from "../../state/queries/profile";
import { useText } from "../../text/catalogue";
import { myName } from "../../text/wording";
import { CharacterForm } from "./CharacterForm";

export function MyCharacterScreen(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { data: profile } = useProfileQuery();
  if (!profile) return <NotReady title={text.friends.myCharacter} />;
  const { name, colorIndex, faceIndex } = profile;
  return (
    <CharacterForm
      title={text.friends.myCharacter}
      start={{ name: myName(text, name), colorIndex, faceIndex }}
      onSave={(character) => dispatch(savePreferences(character))}
    />
  );
}

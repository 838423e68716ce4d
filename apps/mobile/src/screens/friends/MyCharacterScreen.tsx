import {
  changedFields,
  CHARACTER_FIELDS,
  checkCharacter,
  type CharacterDraft,
} from "@meetup/model";
import type { ReactNode } from "react";
import { useForm } from "../../components/form/use-form";
import { NotReady } from "../../components/screen/NotReady";
import { useAppDispatch } from "../../state/hooks";
import { savePreferences, useProfileQuery } from "../../state/queries/profile";
import { useText } from "../../text/catalogue";
import { myName, storedName } from "../../text/wording";
import { CharacterForm } from "./CharacterForm";

export function MyCharacterScreen(): ReactNode {
  const text = useText();
  const { data: profile } = useProfileQuery();
  if (!profile) return <NotReady title={text.friends.myCharacter} />;
  const { name, colorIndex, faceIndex } = profile;
  return <MyCharacterForm start={{ name: myName(text, name), colorIndex, faceIndex }} />;
}

function MyCharacterForm({ start }: { start: CharacterDraft }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const form = useForm({
    fields: CHARACTER_FIELDS,
    start,
    isStored: true,
    check: checkCharacter,
    save: (character) => {
      const changes = changedFields(CHARACTER_FIELDS, start, character);
      if (changes.name !== undefined) changes.name = storedName(text, changes.name);
      return dispatch(savePreferences(changes));
    },
  });
  return <CharacterForm title={text.friends.myCharacter} form={form} />;
}

import {
  checkCharacter,
  newCharacter,
  readNames,
  type FriendFace,
  type FriendStory,
} from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useForm } from "../../components/form/use-form";
import { useAppDispatch, useDiary } from "../../state/hooks";
import { saveFriend } from "../../state/queries/friends";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import type { StackRoutes } from "../routes";
import { CharacterForm } from "./CharacterForm";
import { FriendActions } from "./FriendActions";
import { JustAdded } from "./quick-add/JustAdded";
import { NamesField } from "./quick-add/NamesField";
import { useQuickAdd, withNamesBack } from "./quick-add/use-quick-add";
import { useMergedNote } from "./use-merged-note";

interface Props {
  params: StackRoutes["FriendEditor"];
  /** Null for a new friend. */
  story: FriendStory | null;
  others: readonly FriendFace[];
}

export function FriendForm({ params, story, others }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { drafts } = useDiary();
  const { friendId: id, meetup } = params;
  const { name, colorIndex, faceIndex, note } = story?.friend ?? {
    ...newCharacter(others),
    name: params.name ?? "",
    note: "",
  };
  const untouched = { name, colorIndex, faceIndex, note };
  const form = useForm({
    start: params.draft ?? untouched,
    untouched,
    place: {
      save: (draft) => drafts.saveFriend({ id, form: draft, meetup }),
      discard: () => drafts.discard(id),
    },
    check: checkCharacter,
    save: (character) => dispatch(saveFriend({ ...character, id })),
  });
  const { draft, problems, change } = form;
  const { added, add } = useQuickAdd(others);
  useMergedNote(note, change);

  async function addAndStay(typed: string): Promise<void> {
    const { names, rest } = readNames(typed);
    if (!checkCharacter({ ...draft, name: names[0] ?? "" }).ok) {
      change({ name: typed });
      return void form.validate();
    }
    const { next, isSaved } = add(names, draft);
    form.restart({ ...next, note: "" });
    change({ name: rest });
    if (!(await isSaved)) change((since) => ({ ...draft, name: withNamesBack(names, since.name) }));
  }

  // From a meetup's editor, Return saves the one friend and goes back to tick them.
  const takesMany = !story && !meetup;
  const isAllSaved = added.length > 0 && draft.name.trim() === "" && !draft.note;
  const namesField = takesMany && (
    <>
      <NamesField
        value={draft.name}
        error={problemMessage(text.problems.name, problems.name)}
        autoFocus={name === ""}
        onChange={(typed) => change({ name: typed })}
        onEnter={(typed) => void addAndStay(typed)}
      />
      <JustAdded friends={added} />
    </>
  );

  return (
    <CharacterForm
      title={story ? text.friends.editTitle : text.friends.newTitle}
      form={form}
      takenNames={others.map((other) => other.name)}
      nameField={namesField}
      onSave={isAllSaved ? () => navigation.goBack() : form.submit}
    >
      {story && <FriendActions story={story} form={form} canMerge={others.length > 0} />}
    </CharacterForm>
  );
}

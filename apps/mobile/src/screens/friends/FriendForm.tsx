import {
  CHARACTER_FIELDS,
  checkCharacter,
  cleanLine,
  draftOfFriend,
  hasAnyDetail,
  NEW_FRIEND,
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
  const untouched = draftOfFriend(
    story?.friend ?? { ...newCharacter(others), ...NEW_FRIEND, name: params.name ?? "" },
  );
  const form = useForm({
    fields: CHARACTER_FIELDS,
    start: untouched,
    isStored: story !== null,
    unfinished: params.draft,
    place: {
      save: (edit) => drafts.saveFriend({ id, ...edit, meetup }),
      discard: () => drafts.discard(id),
    },
    check: checkCharacter,
    save: (character, base) => dispatch(saveFriend({ ...character, id }, base)),
  });
  const { draft, problems, change } = form;
  const { added, add } = useQuickAdd(others);

  /** Resolves to whether everybody was stored. */
  async function addAndStay(typed: string): Promise<boolean> {
    const { names, rest } = readNames(typed, others);
    if (!checkCharacter({ ...draft, name: names[0] ?? "" }).ok) {
      change({ name: typed });
      form.validate();
      return false;
    }
    const { next, isSaved } = add(names, draft);
    form.restart(draftOfFriend({ ...next, ...NEW_FRIEND }));
    change({ name: rest });
    if (await isSaved) return rest === "";
    change((since) => ({ ...draft, name: withNamesBack(names, since.name) }));
    return false;
  }

  // From a meetup's editor, Return saves the one friend and goes back to tick them.
  const takesMany = form.base === null && !meetup;
  const isAllSaved = added.length > 0 && draft.name.trim() === "" && !hasAnyDetail(draft);

  /** It reads a list as Return does, and then leaves. */
  async function save(): Promise<void> {
    if (isAllSaved) return navigation.goBack();
    const [first] = takesMany ? readNames(draft.name, others).names : [];
    if (first === undefined || first === cleanLine(draft.name)) form.submit();
    else if (await addAndStay(draft.name)) form.finish(async () => true);
  }

  const namesField = takesMany && (
    <>
      <NamesField
        value={draft.name}
        error={problemMessage(text.problems.name, problems.name)}
        autoFocus={untouched.name === ""}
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
      onSave={() => void save()}
    >
      {story && <FriendActions story={story} form={form} canMerge={others.length > 0} />}
    </CharacterForm>
  );
}

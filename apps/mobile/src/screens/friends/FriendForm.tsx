import {
  CHARACTER_FIELDS,
  checkCharacter,
  cleanLine,
  createLookDealer,
  draftOfFriend,
  hasAnyDetail,
  isSameLook,
  NEW_FRIEND,
  readNames,
  type FriendOverview,
  type FriendStory,
  type Look,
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
import { NotAdded } from "./quick-add/NotAdded";
import { useQuickAdd, withNamesBack } from "./quick-add/use-quick-add";

interface Props {
  params: StackRoutes["FriendEditor"];
  /** Null for a new friend. */
  story: FriendStory | null;
  others: readonly FriendOverview[];
  owner: Look;
}

export function FriendForm({ params, story, others, owner }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { drafts } = useDiary();
  const { friendId: id, meetup } = params;
  const untouched = draftOfFriend(
    story?.friend ?? {
      ...createLookDealer([owner, ...others])(),
      ...NEW_FRIEND,
      name: params.name ?? "",
    },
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
  const { added, skipped, add } = useQuickAdd(others, owner);

  /** Resolves to whether everybody was stored. */
  async function addAndStay(typed: string): Promise<boolean> {
    const { names, rest } = readNames(typed, others);
    if (!checkCharacter({ ...draft, name: names[0] ?? "" }).ok) {
      change({ name: typed });
      form.validate();
      return false;
    }
    const { next, isFirstAdded, isAnySkipped, isSaved } = add(typed, draft);
    form.restart(draftOfFriend({ ...next, ...NEW_FRIEND, name: "" }));
    // A note or a birthday that went to nobody stays in the form.
    change({ ...(!isFirstAdded && { ...draft, ...next }), name: rest });
    if (await isSaved) return rest === "" && !isAnySkipped;
    change((since) => ({ ...draft, name: withNamesBack(names, since.name) }));
    return false;
  }

  // From a meetup's editor, Return saves the one friend and goes back to tick them.
  const takesMany = form.base === null && !meetup;
  const isAllSaved =
    added.length + skipped.known.length > 0 && draft.name.trim() === "" && !hasAnyDetail(draft);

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
      <NotAdded {...skipped} />
    </>
  );

  const twins = others.filter((other) => isSameLook(other, draft)).map(({ name }) => name);
  const ownLook = isSameLook(owner, draft) ? text.friends.ownLook : "";

  return (
    <CharacterForm
      title={story ? text.friends.editTitle : text.friends.newTitle}
      form={form}
      takenNames={others.map((other) => other.name)}
      lookRemark={twins.length > 0 ? text.friends.takenLook(twins) : ownLook}
      nameField={namesField}
      onSave={() => void save()}
    >
      {story && <FriendActions story={story} form={form} canMerge={others.length > 0} />}
    </CharacterForm>
  );
}

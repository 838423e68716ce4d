import type { BulkDraft, RecentFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { Segments } from "../../../components/controls/Segments";
import { Text } from "../../../components/controls/Text";
import type { Form } from "../../../components/form/use-form";
import { useText } from "../../../text/catalogue";
import { FriendPicker } from "../editor/FriendPicker";

const KINDS = ["addFriends", "removeFriends"] as const;

interface Props {
  form: Form<BulkDraft>;
  friends: readonly RecentFriend[];
  /** The friends who are in any of the selected meetups. */
  presentIds: readonly string[];
}

export function FriendsChange({ form, friends, presentIds }: Props): ReactNode {
  const { draft, problems, change } = form;
  const { selecting } = useText();
  const isRemoving = draft.kind === "removeFriends";
  return (
    <>
      <Segments
        label={selecting.addOrRemove}
        options={KINDS}
        chosen={isRemoving ? "removeFriends" : "addFriends"}
        labelOf={(kind) => selecting[kind]}
        onChoose={(kind) => kind !== draft.kind && change({ kind, friendIds: [] })}
      />
      {isRemoving && (
        <Text kind="caption" tone="secondary">
          {selecting.nobodyLeft}
        </Text>
      )}
      <FriendPicker
        key={draft.kind}
        friends={isRemoving ? friends.filter(({ id }) => presentIds.includes(id)) : friends}
        chosenIds={draft.friendIds}
        isMissing={problems.friendIds !== undefined}
        change={change}
      />
    </>
  );
}

import { isArchived, type BulkDraft } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Segments } from "../../../components/controls/Segments";
import { Text } from "../../../components/controls/Text";
import { Character } from "../../../components/diary/Character";
import { Field } from "../../../components/form/Field";
import type { Form } from "../../../components/form/use-form";
import { SomeOf } from "../../../components/lists/SomeOf";
import { useRecentFriendsQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { useFriendSearch } from "../../friends/use-friend-search";
import { FriendTile } from "../FriendTile";
import { FRIEND_TILE_GAP, useFriendColumns } from "../use-friend-columns";

const KINDS = ["addFriends", "removeFriends"] as const;
const ROWS_AT_FIRST = 12;

interface Props {
  form: Form<BulkDraft>;
  /** The friends who are in any of the selected meetups. */
  presentIds: readonly string[];
}

export function FriendsChange({ form: { draft, problems, change }, presentIds }: Props): ReactNode {
  const text = useText();
  const { columns, width } = useFriendColumns();
  const everyone = useRecentFriendsQuery().data ?? [];
  const isRemoving = draft.kind === "removeFriends";
  const friends = isRemoving ? everyone.filter(({ id }) => presentIds.includes(id)) : everyone;
  const { box, found } = useFriendSearch(friends);
  const isChosen = ({ id }: { id: string }): boolean => draft.friendIds.includes(id);
  const chosen = friends.filter(isChosen);
  const shown = found ?? friends.filter((one) => isRemoving || !isArchived(one) || isChosen(one));

  function toggle(id: string): void {
    const others = draft.friendIds.filter((other) => other !== id);
    change({ friendIds: isChosen({ id }) ? others : [...others, id] });
  }

  return (
    <>
      <Segments
        label={text.selecting.addOrRemove}
        options={KINDS}
        chosen={isRemoving ? "removeFriends" : "addFriends"}
        labelOf={(kind) => text.selecting[kind]}
        onChoose={(kind) => kind !== draft.kind && change({ kind, friendIds: [] })}
      />
      {isRemoving && (
        <Text kind="caption" tone="secondary">
          {text.selecting.nobodyLeft}
        </Text>
      )}
      <Field
        label={text.editor.friends}
        error={problems.friendIds && text.problems.friends.required}
      >
        {box}
        {/* A search can hide a ticked tile. The space holds the line open, so that no tile moves. */}
        <Text kind="small" tone="secondary" numberOfLines={1}>
          {chosen.length > 0 ? text.meetups.friends(chosen) : "\u00a0"}
        </Text>
        {found?.length === 0 && (
          <Text kind="caption" tone="secondary">
            {text.editor.noFriendFound}
          </Text>
        )}
        <View role="group" aria-label={text.editor.friends} style={styles.tiles}>
          <SomeOf items={shown} atFirst={columns * ROWS_AT_FIRST}>
            {(friend) => (
              <FriendTile
                key={friend.id}
                name={friend.name}
                width={width}
                isChecked={isChosen(friend)}
                onPress={() => toggle(friend.id)}
              >
                <Character look={friend} size={42} />
              </FriendTile>
            )}
          </SomeOf>
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: FRIEND_TILE_GAP },
});

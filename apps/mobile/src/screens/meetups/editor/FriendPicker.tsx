import type { MeetupDraft, RecentFriend } from "@meetup/model";
import { useRef, type ReactNode } from "react";
import { View, type TextInputInstance } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Text } from "../../../components/controls/Text";
import { Character } from "../../../components/diary/Character";
import { Field } from "../../../components/form/Field";
import { SearchBox } from "../../../components/form/SearchBox";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";
import { FriendTile } from "../FriendTile";
import { FRIEND_TILE_GAP, useFriendColumns } from "../use-friend-columns";
import { MoreFriends } from "./MoreFriends";
import { useFriendChoices } from "./use-friend-choices";

type Ticks = Pick<MeetupDraft, "friendIds">;

export interface FriendPickerProps {
  friends: readonly RecentFriend[];
  chosenIds: readonly string[];
  isMissing: boolean;
  change(this: void, edit: (before: Ticks) => Ticks): void;
  /** Adds the New friend tile. `name` is what was being searched for. */
  onNew?(name: string): void;
}

const FACE_SIZE = 42;

export function FriendPicker(props: FriendPickerProps): ReactNode {
  const { friends, chosenIds, isMissing, change, onNew } = props;
  const styles = useStyles();
  const text = useText();
  const { columns, width } = useFriendColumns();
  const choices = useFriendChoices(friends, chosenIds, columns);
  const { shown, circle, loneMatch, moreCount, filter, setFilter } = choices;
  const search = useRef<TextInputInstance>(null);

  function makeFriend(): void {
    onNew?.(filter);
    setFilter("");
  }

  function toggle(id: string): void {
    change(({ friendIds }) => ({
      friendIds: friendIds.includes(id)
        ? friendIds.filter((other) => other !== id)
        : [...friendIds, id],
    }));
    choices.noteTick(id);
    // A browser gives the focus to the tile, which would put the keyboard away.
    if (filter !== "") search.current?.focus();
  }

  function tickLoneMatch(): void {
    if (!loneMatch) return;
    if (chosenIds.includes(loneMatch.id)) setFilter("");
    else toggle(loneMatch.id);
  }

  return (
    <Field
      label={text.editor.friends}
      error={isMissing ? text.problems.friends.required : undefined}
    >
      {choices.needsFilter && (
        <SearchBox
          ref={search}
          hint={text.editor.findFriend}
          value={filter}
          onChange={setFilter}
          onReturn={tickLoneMatch}
        />
      )}
      {filter !== "" && shown.length === 0 && (
        <Text kind="caption" tone="secondary">
          {text.editor.noFriendFound}
        </Text>
      )}
      <View role="group" aria-label={text.editor.friends} style={styles.tiles}>
        {shown.map((friend) => (
          <FriendTile
            key={friend.id}
            name={friend.name}
            width={width}
            isChecked={chosenIds.includes(friend.id)}
            onPress={() => toggle(friend.id)}
          >
            <Character look={friend} size={FACE_SIZE} />
          </FriendTile>
        ))}
        {onNew && (
          <FriendTile name={text.editor.newFriend} tone="accent" width={width} onPress={makeFriend}>
            <View style={styles.plus}>
              <Icon name="plus" size={20} />
            </View>
          </FriendTile>
        )}
      </View>
      {moreCount > 0 && (
        <MoreFriends
          count={moreCount}
          circle={circle}
          chosenIds={chosenIds}
          onToggle={toggle}
          onShowAll={choices.showAll}
        />
      )}
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: FRIEND_TILE_GAP },
  plus: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: palette.accent,
    borderRadius: RADIUS.round,
  },
}));

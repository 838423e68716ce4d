import { checkCharacter, isArchived, type CharacterDraft, type FriendStory } from "@meetup/model";
import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import type { Form } from "../../components/form/use-form";
import { useAppDispatch } from "../../state/hooks";
import { archiveFriend, saveFriend } from "../../state/queries/friends";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { askToDeleteFriend } from "./ask-to-delete-friend";
import { useOpenFriend } from "./use-open-friend";

interface Props {
  story: FriendStory;
  form: Form<CharacterDraft>;
  canMerge: boolean;
}

/** The foot of a friend's editor. Archiving saves the form too. */
export function FriendActions({ story, form, canMerge }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openFriend = useOpenFriend();
  const { friend, meetupCount } = story;
  const { draft, base } = form;

  function toggleArchived(): void {
    if (!form.validate()) return;
    const edited = { ...draft, id: friend.id };
    form.finish(() =>
      dispatch(
        isArchived(friend)
          ? saveFriend({ ...edited, archivedAt: null }, base)
          : archiveFriend(edited, base),
      ),
    );
  }

  function askToDelete(): void {
    const edit = checkCharacter(draft).ok ? { form: draft, base } : undefined;
    form.finish(() => dispatch(askToDeleteFriend(friend, text, edit)));
  }

  // In the editor's place, so that the form asks about its changes before the friend can be gone.
  const merge = (): void =>
    navigation.dispatch(StackActions.replace("MergeFriend", { friendId: friend.id }));

  return (
    <View style={styles.foot}>
      <Button
        label={text.friendPage.open(friend.name, meetupCount)}
        onPress={() => openFriend(friend.id)}
      />
      <View style={styles.actions}>
        <Button
          icon="archive"
          label={isArchived(friend) ? text.friends.unarchive : text.friends.archive}
          onPress={toggleArchived}
        />
        {canMerge && <Button icon="merge" label={text.merge.action} onPress={merge} />}
        <Button look="danger" icon="trash" label={text.common.delete} onPress={askToDelete} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: { flexGrow: 1, justifyContent: "flex-end", gap: SPACE.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.m,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
}));

import {
  checkMerge,
  isArchived,
  joinNotes,
  MERGE_FIELDS,
  TEXT_LIMITS,
  type Friend,
} from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Announcement } from "../../../components/controls/Announcement";
import { Button } from "../../../components/controls/Button";
import { Icon } from "../../../components/controls/Icon";
import { Character } from "../../../components/diary/Character";
import { TextField } from "../../../components/form/TextField";
import { useForm } from "../../../components/form/use-form";
import { useAppDispatch } from "../../../state/hooks";
import { mergeFriend, useFriendQuery, useMergePreviewQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";

interface Props {
  friend: Friend;
  intoId: string;
  onChooseAgain(): void;
}

/** What the merge will leave, and the button that does it. */
export function MergeResult({ friend, intoId, onChooseAgain }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { birthday } = useFormats();
  const { currentData: kept } = useFriendQuery(intoId);
  const { currentData: preview } = useMergePreviewQuery({ friendId: friend.id, intoId });
  if (!kept || !preview) return null;
  const { meetupCount, plannedCount, sharedCount } = preview;
  const lines = [text.merge.result(friend.name, kept.name)];
  if (meetupCount > 0) lines.push(text.merge.together(meetupCount, plannedCount, sharedCount));
  if (kept.birthday && friend.birthday && kept.birthday !== friend.birthday)
    lines.push(text.merge.birthday(birthday(kept.birthday), birthday(friend.birthday)));
  if (isArchived(kept) && !isArchived(friend)) lines.push(text.merge.unarchives(kept.name));
  return (
    <>
      <View style={styles.card}>
        <View style={styles.faces}>
          <Character look={friend} size={44} />
          <Icon name="right" tone="secondary" size={20} />
          <Character look={kept} size={64} />
        </View>
        <Announcement tone="text" message={lines.join(" ")} />
      </View>
      <MergeForm friend={friend} kept={kept} />
      <Button label={text.merge.chooseAgain} onPress={onChooseAgain} />
    </>
  );
}

/** Both notes are in the field. If they don't fit, the user decides what goes. */
function MergeForm({ friend, kept }: { friend: Friend; kept: Friend }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const note = joinNotes(kept.note, friend.note);
  const { draft, change, submit } = useForm({
    fields: MERGE_FIELDS,
    start: { friendId: friend.id, intoId: kept.id, note },
    isStored: true,
    check: checkMerge,
    save: (merge) => dispatch(mergeFriend(merge)),
  });
  return (
    <>
      {note !== "" && (
        <TextField
          label={text.friends.note}
          value={draft.note}
          limit={TEXT_LIMITS.note}
          error={checkMerge(draft).ok ? undefined : text.merge.notesTooLong}
          onChangeText={(typed) => change({ note: typed })}
          multiline
        />
      )}
      <Button look="filled" label={text.merge.action} onPress={submit} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.m, padding: SPACE.l, ...cardStyle(palette) },
  faces: { flexDirection: "row", alignItems: "center", alignSelf: "center", gap: SPACE.m },
}));

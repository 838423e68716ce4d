import {
  isArchived,
  orderFriends,
  type FriendOrder,
  type ListedFriend,
  type OverdueFriend,
} from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { RowList } from "../../../components/lists/RowList";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { useFriendSearch } from "../use-friend-search";
import { ArchiveFold } from "./ArchiveFold";
import { FriendRow } from "./FriendRow";
import { Overdue } from "./Overdue";

interface Props {
  friends: readonly ListedFriend[];
  overdue: readonly OverdueFriend[];
  order: FriendOrder;
  /** At the top, in the search's place. */
  intro: ReactNode;
}

const FOLD = "fold";

/** Everyone, with the archived folded at the end. A search finds those too. */
export function FriendList({ friends, overdue, order, intro }: Props): ReactNode {
  const text = useText();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const ordered = orderFriends(friends, order);
  const { box, found, words } = useFriendSearch(ordered, ({ note }) => note);
  const archived = ordered.filter(isArchived);
  const rows: (ListedFriend | typeof FOLD)[] = ordered.filter((friend) => !isArchived(friend));
  if (archived.length > 0) rows.push(FOLD, ...(isUnfolded ? archived : []));

  const top = intro || box;
  const header = (
    <View style={styles.header}>
      {top && <View style={styles.top}>{top}</View>}
      {found?.length === 0 && <EmptyNote message={text.list.noNameOrNote} />}
      {!found && overdue.length > 0 && (
        <>
          <Text role="heading" aria-level={2} kind="label" tone="secondary" style={styles.first}>
            {text.friends.overdue}
          </Text>
          <Overdue friends={overdue} />
          <Text role="heading" aria-level={2} kind="label" tone="secondary" style={styles.second}>
            {text.friends.everyone}
          </Text>
        </>
      )}
    </View>
  );

  return (
    <RowList
      items={found ?? rows}
      keyOf={(row) => (row === FOLD ? row : row.id)}
      header={header}
      kindOf={(row) => (row === FOLD ? row : "friend")}
      rowHeight={70}
      startsOverOn={order}
      renderItem={(row) =>
        row === FOLD ? (
          <ArchiveFold
            count={archived.length}
            isOpen={isUnfolded}
            onToggle={() => setIsUnfolded(!isUnfolded)}
          />
        ) : (
          <FriendRow friend={row} words={words} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.l },
  top: { paddingTop: SPACE.m, paddingBottom: SPACE.xs },
  first: { paddingTop: SPACE.m, paddingBottom: SPACE.s - 2 },
  second: { paddingTop: SPACE.l },
});

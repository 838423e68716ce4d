import { compareNames, type Friend, type ListedFriend } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { RowList } from "../../../components/lists/RowList";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { Header, HeaderAction } from "../../../components/screen/Header";
import { Page } from "../../../components/screen/Page";
import { Screen } from "../../../components/screen/Screen";
import { useFriendListQuery, useFriendQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import type { ScreenProps } from "../../routes";
import { useFriendSearch } from "../use-friend-search";
import { MergeChoice } from "./MergeChoice";
import { MergeResult } from "./MergeResult";

/** Everyone else, with namesakes first, as they are the likeliest to be the same person. */
function candidates(everyone: readonly ListedFriend[], { id, name }: Friend): ListedFriend[] {
  const differs = (other: ListedFriend): number => Math.abs(compareNames(other.name, name));
  return everyone.filter((other) => other.id !== id).sort((a, b) => differs(a) - differs(b));
}

export function MergeScreen({ route, navigation }: ScreenProps<"MergeFriend">): ReactNode {
  const text = useText();
  const { data: friend } = useFriendQuery(route.params.friendId);
  const { data: list } = useFriendListQuery();
  const others = friend && list ? candidates(list.friends, friend) : [];
  const { box, found } = useFriendSearch(others);
  const [intoId, setIntoId] = useState<string | null>(null);
  const kept = others.find(({ id }) => id === intoId);

  const cancel = <HeaderAction label={text.common.cancel} onPress={() => navigation.goBack()} />;
  const question = friend && (
    <Text role="heading" aria-level={2} kind="section">
      {text.merge.question(friend.name)}
    </Text>
  );
  return (
    <Screen header={<Header title={text.merge.title} leading={cancel} />}>
      {friend && kept && (
        <Page>
          {question}
          <MergeChoice friend={kept} isChosen onPress={() => setIntoId(null)} />
          <MergeResult friend={friend} intoId={kept.id} onChooseAgain={() => setIntoId(null)} />
        </Page>
      )}
      {friend && !kept && (
        <RowList
          items={found ?? others}
          keyOf={({ id }) => id}
          rowHeight={64}
          header={
            <View style={styles.header}>
              {question}
              {box}
              {found?.length === 0 && <EmptyNote message={text.editor.noFriendFound} />}
            </View>
          }
          renderItem={(other) => (
            <View style={styles.row}>
              <MergeChoice friend={other} isChosen={false} onPress={() => setIntoId(other.id)} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.m, padding: SPACE.l, paddingBottom: SPACE.xs },
  row: { paddingHorizontal: SPACE.l },
});

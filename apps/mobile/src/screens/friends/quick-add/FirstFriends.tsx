import { readNames, type FriendOverview, type Look } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { JustAdded } from "./JustAdded";
import { NamesField } from "./NamesField";
import { NotAdded } from "./NotAdded";
import { useQuickAdd, withNamesBack } from "./use-quick-add";

interface Props {
  everyone: readonly FriendOverview[];
  owner: Look;
  onUse(): void;
  onOpenEditor(name: string): void;
}

/** The empty Friends tab. Its field stays, with the keyboard, as the first friends arrive below. */
export function FirstFriends({ everyone, owner, onUse, onOpenEditor }: Props): ReactNode {
  const text = useText();
  const [typed, setTyped] = useState("");
  const { added, skipped, add } = useQuickAdd(everyone, owner);
  const isEmpty = everyone.length === 0;

  async function enter(entered: string): Promise<void> {
    const { names, rest } = readNames(entered, everyone);
    setTyped(rest);
    if (names.length === 0) return;
    onUse();
    if (!(await add(entered).isSaved)) setTyped((since) => withNamesBack(names, since));
  }

  return (
    <View style={styles.column}>
      {isEmpty && <EmptyNote message={text.friends.empty} hasFaces />}
      <View style={styles.field}>
        <NamesField value={typed} onChange={setTyped} onEnter={(names) => void enter(names)} />
        <JustAdded friends={added} />
        <NotAdded {...skipped} />
      </View>
      {isEmpty && (
        <View style={styles.action}>
          <Button look="filled" label={text.friends.add} onPress={() => onOpenEditor(typed)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { paddingTop: SPACE.xs },
  field: { gap: SPACE.s },
  action: { alignItems: "center", paddingTop: SPACE.xl },
});

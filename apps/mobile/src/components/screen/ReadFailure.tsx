import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TABLES, tablesChanged } from "../../state/cache/revisions";
import { useAppDispatch } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useAnnouncement } from "../hooks/use-announcement";
import { EmptyNote } from "./EmptyNote";

/** Stands in for whatever couldn't be read. Its button has everything in view read again. */
export function ReadFailure(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const action = { label: text.common.tryAgain, onPress: () => dispatch(tablesChanged(TABLES)) };
  const spoken = useAnnouncement(text.common.unread, "appears");
  return (
    <View {...spoken} style={styles.fill}>
      <EmptyNote message={text.common.unread} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });

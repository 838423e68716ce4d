import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../controls/Text";
import { Character } from "./Character";

interface Props {
  friend: FriendFace;
  detail?: string;
  faceSize?: number;
  /** Below the grey line. */
  children?: ReactNode;
}

/** A face, a name and a grey line, for the inside of a row. */
export function FriendSummary({ friend, detail, faceSize = 40, children }: Props): ReactNode {
  return (
    <>
      <Character look={friend} size={faceSize} />
      <View style={styles.lines}>
        <Text kind="body" style={styles.name}>
          {friend.name}
        </Text>
        {detail !== undefined && (
          <Text kind="small" tone="secondary">
            {detail}
          </Text>
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ lines: { flex: 1 }, name: { textAlign: "left" } });

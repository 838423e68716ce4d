import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { useBringIn } from "./use-bring-in";

/** For the foot of an empty diary, whose owner may have years of meetups elsewhere. */
export function BringInOffer(): ReactNode {
  const text = useText();
  const { startImport, restoreInSettings } = useBringIn();
  return (
    <View style={styles.offer}>
      <Button label={text.importing.title} onPress={() => void startImport()} />
      <Button label={text.backup.restoreFrom} onPress={() => void restoreInSettings()} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACE.xl,
    padding: SPACE.l,
  },
});

import type { Look } from "@meetup/model";
import { useEffect, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Character } from "../../components/diary/Character";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { revealApp } from "../../device/lifecycle/host";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";

interface Props {
  situation: { title: string; message: string };
  look?: Look;
  /** The ways out. */
  children: ReactNode;
}

const STARTLED: Look = { colorIndex: 6, faceIndex: 7 };

export function FailureScreen({ situation, look = STARTLED, children }: Props): ReactNode {
  const styles = useStyles();
  const spoken = useAnnouncement(`${situation.title}\n${situation.message}`, "appears");
  useEffect(revealApp, []);
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <View style={styles.column}>
        <Character look={look} size={88} />
        <View {...spoken} style={styles.words}>
          <Text role="heading" kind="title" style={styles.centred}>
            {situation.title}
          </Text>
          <Text kind="body" tone="secondary" style={styles.centred}>
            {situation.message}
          </Text>
        </View>
        {children}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xl * 3,
  },
  column: { width: "100%", maxWidth: 420, alignItems: "center", gap: SPACE.l },
  words: { gap: SPACE.s },
  centred: { textAlign: "center" },
}));

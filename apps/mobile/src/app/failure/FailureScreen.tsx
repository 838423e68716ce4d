import { useEffect, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "../../components/Button";
import { Character } from "../../components/Character";
import { Text } from "../../components/Text";
import { revealApp } from "../../device/host";
import { commonText } from "../../text/common";
import { failureText } from "../../text/failure";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";

interface Props {
  reason: keyof typeof failureText;
  onRetry(): void;
  /** Further ways out. */
  children?: ReactNode;
}

const STARTLED = { colorIndex: 6, faceIndex: 7 };

export function FailureScreen({ reason, onRetry, children }: Props): ReactNode {
  const styles = useStyles();
  useEffect(revealApp, []);
  return (
    <ScrollView role="main" style={styles.screen} contentContainerStyle={styles.content}>
      <Character look={STARTLED} size={88} />
      <View role="alert" style={styles.words}>
        <Text role="heading" kind="title" style={styles.centred}>
          {failureText[reason].title}
        </Text>
        <Text kind="body" tone="secondary" style={styles.centred}>
          {failureText[reason].message}
        </Text>
      </View>
      <Button look="filled" label={commonText.tryAgain} onPress={onRetry} />
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.l,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xl * 3,
  },
  words: { maxWidth: 420, gap: SPACE.s },
  centred: { textAlign: "center" },
}));

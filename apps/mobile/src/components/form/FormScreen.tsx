import { useNavigation } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewInstance } from "react-native";
import type { ScrollHandle } from "../../device/text-input/keyboard";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { Banner } from "../controls/Banner";
import { Header, HeaderAction } from "../screen/Header";
import { Page } from "../screen/Page";
import { Screen } from "../screen/Screen";
import { RevealContext, type Reveal } from "./Field";

interface Props {
  title: string;
  /** From `useForm`. Each new one scrolls to the first field that has an error. */
  refusals: number;
  onSave(): void;
  /** From `useForm`. An offer to save it as new takes the place of Save. */
  isGone: boolean;
  /** Fixed, under the header. */
  banner?: ReactNode;
  /** For when its last field is the one wanted. */
  opensAtEnd?: boolean;
  children: ReactNode;
}

/** How far down the window an error is put: this much is clear of a keyboard. */
const ERROR_AT = 0.4;

/** Save is never disabled: tapping it is how the user learns what is missing. */
export function FormScreen({
  title,
  refusals,
  onSave,
  isGone,
  banner,
  opensAtEnd,
  children,
}: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const room = useWindowDimensions().height * ERROR_AT;
  const page = useRef<ScrollHandle>(null);
  const fields = useRef<ViewInstance>(null);
  const revealed = useRef(0);
  const hasOpened = useRef(false);

  function showEnd(): void {
    // The fields may still be waiting for a read.
    if (!children || hasOpened.current) return;
    hasOpened.current = true;
    page.current?.scrollToEnd({ animated: false });
  }

  const reveal: Reveal = (field, reason) => {
    const isError = reason === "error";
    if (!fields.current || (isError ? revealed.current === refusals : hasOpened.current)) return;
    if (!isError) hasOpened.current = true;
    revealed.current = refusals;
    field.measureLayout(fields.current, (_x, y, _width, height) =>
      page.current?.scrollTo({ y: Math.max(0, SPACE.l + y + height - room), animated: isError }),
    );
  };

  const header = (
    <Header
      title={title}
      leading={<HeaderAction label={text.common.cancel} onPress={() => navigation.goBack()} />}
      trailing={!isGone && <HeaderAction label={text.common.save} onPress={onSave} isMain />}
    />
  );
  return (
    <Screen header={header}>
      {isGone && (
        <View style={styles.offer}>
          <Banner message={text.editor.gone} action={text.editor.saveAsNew} onPress={onSave} />
        </View>
      )}
      {banner}
      <Page ref={page}>
        <View ref={fields} onLayout={opensAtEnd ? showEnd : undefined} style={styles.fields}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: SPACE.l },
  offer: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
});

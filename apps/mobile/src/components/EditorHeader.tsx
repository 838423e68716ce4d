import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useText } from "../text/catalogue";
import { Header, HeaderAction } from "./Header";

/** Save is never disabled: tapping it is how the user learns what is missing. */
export function EditorHeader({ title, onSave }: { title: string; onSave(): void }): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      leading={<HeaderAction label={text.common.cancel} onPress={() => navigation.goBack()} />}
      trailing={<HeaderAction label={text.common.save} onPress={onSave} isMain />}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { commonText } from "../text/common";
import { Header, HeaderAction } from "./Header";

/** Save is never disabled: tapping it is how the user learns what is missing. */
export function EditorHeader({ title, onSave }: { title: string; onSave(): void }): ReactNode {
  const navigation = useNavigation();
  return (
    <Header
      title={title}
      leading={<HeaderAction label={commonText.cancel} onPress={() => navigation.goBack()} />}
      trailing={<HeaderAction label={commonText.save} onPress={onSave} isMain />}
    />
  );
}

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Icon } from "../../components/controls/Icon";
import { useLastImportQuery } from "../../state/queries/selecting";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";

export function LastImportRow(): ReactNode {
  const { selecting, writing } = useText();
  const words = selecting.lastImport;
  const navigation = useNavigation();
  const { added = 0, changed = 0 } = useLastImportQuery(undefined, { isOptional: true }).data ?? {};
  if (added + changed === 0) return null;
  return (
    <SettingsRow
      title={words.title}
      detail={writing.line([words.added(added), words.changed(changed)])}
      trailing={<Icon name="right" tone="secondary" size={20} />}
      onPress={() => navigation.navigate("LastImport")}
    />
  );
}

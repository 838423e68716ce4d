import type { Purpose } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Icon } from "../../components/Icon";
import { useDiary } from "../../state/hooks";
import { purposeText } from "../../text/settings";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

export function PurposeSection({ purposes }: { purposes: readonly Purpose[] }): ReactNode {
  const navigation = useNavigation();
  const diary = useDiary();
  const builtInLabels = purposes.filter(({ builtIn }) => builtIn).map(({ label }) => label);
  return (
    <SettingsSection title={purposeText.title}>
      <SettingsRow title={purposeText.builtIn} detail={builtInLabels.join(", ")} />
      {purposes
        .filter(({ builtIn }) => !builtIn)
        .map(({ id, label }) => (
          <SettingsRow
            key={id}
            title={label}
            isWritten
            trailing={<Icon name="right" tone="secondary" size={18} />}
            onPress={() => navigation.navigate("PurposeEditor", { purposeId: id, label })}
          />
        ))}
      <SettingsRow
        title={purposeText.add}
        tone="accent"
        leading={<Icon name="plus" size={20} />}
        onPress={() => navigation.navigate("PurposeEditor", { purposeId: diary.newId() })}
      />
    </SettingsSection>
  );
}

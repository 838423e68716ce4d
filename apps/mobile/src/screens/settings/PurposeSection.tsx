import type { Purpose } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Icon } from "../../components/controls/Icon";
import { useDiary } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";
import { SettingsSection } from "./SettingsSection";

function PurposeRow({ purpose }: { purpose: Purpose }): ReactNode {
  const navigation = useNavigation();
  return (
    <SettingsRow
      title={purpose.label}
      isWritten
      trailing={<Icon name="right" tone="secondary" size={18} />}
      onPress={() => navigation.navigate("PurposeEditor", { purposeId: purpose.id })}
    />
  );
}

export function PurposeSection({ purposes }: { purposes: readonly Purpose[] }): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const diary = useDiary();

  return (
    <SettingsSection title={text.purposes.title}>
      <SettingsRow
        title={text.purposes.builtIn}
        detail={text.writing.series(text.purposes.names)}
      />
      {purposes
        .filter(({ builtIn }) => !builtIn)
        .map((purpose) => (
          <PurposeRow key={purpose.id} purpose={purpose} />
        ))}
      <SettingsRow
        title={text.purposes.add}
        tone="accent"
        leading={<Icon name="plus" size={20} />}
        onPress={() => navigation.navigate("PurposeEditor", { purposeId: diary.newId() })}
      />
    </SettingsSection>
  );
}

import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { useText } from "../../text/catalogue";

const SAVED_SHOWN_MS = 3000;

/** It reports success itself, as a notice would cover the picture's title. */
export function SaveButton({ onSave }: { onSave(): Promise<boolean> }): ReactNode {
  const text = useText();
  const [step, setStep] = useState<"save" | "saving" | "saved">("save");
  const isSaved = step === "saved";
  const spoken = useAnnouncement(isSaved ? text.keepsake.saved : "", "changes");

  useEffect(() => {
    if (!isSaved) return undefined;
    const timer = setTimeout(() => setStep("save"), SAVED_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [isSaved]);

  async function save(): Promise<void> {
    if (step === "saving") return;
    setStep("saving");
    setStep((await onSave()) ? "saved" : "save");
  }

  return (
    <View {...spoken}>
      <Button
        look="filled"
        icon={isSaved ? "check" : undefined}
        label={text.keepsake[step]}
        onPress={() => void save()}
      />
    </View>
  );
}

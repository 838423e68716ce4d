import { useState, type ReactNode } from "react";
import { FailureList, useFailures } from "../../components/screen/FailureList";
import { useText } from "../../text/catalogue";
import { SettingsRow } from "./SettingsRow";

/** Drawn only once something has failed. */
export function RecentProblems(): ReactNode {
  const text = useText();
  const failures = useFailures();
  const [isOpen, setIsOpen] = useState(false);
  if (failures.length === 0) return null;
  return (
    <>
      <SettingsRow
        title={text.failure.recent}
        detail={isOpen ? text.failure.hideDetails : text.failure.showDetails}
        tone="accent"
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <FailureList />}
    </>
  );
}

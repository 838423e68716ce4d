import type { ReactNode } from "react";
import { SettingsRow } from "./SettingsRow";
import { Toggle, type ToggleProps } from "./Toggle";

export function ToggleRow({ hint, ...toggle }: ToggleProps & { hint: string }): ReactNode {
  return <SettingsRow title={toggle.label} detail={hint} trailing={<Toggle {...toggle} />} />;
}

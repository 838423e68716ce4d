import type { ReactNode } from "react";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { commonText } from "../../text/common";

export function StatsScreen(): ReactNode {
  return <Screen header={<Header title={commonText.tabs.Stats} />} />;
}

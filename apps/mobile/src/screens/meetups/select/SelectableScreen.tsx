import type { MeetupFilter } from "@meetup/model";
import type { ReactNode } from "react";
import { Screen } from "../../../components/screen/Screen";
import { SelectionBar, type SelectionBarProps } from "./SelectionBar";
import { SelectionHeader } from "./SelectionHeader";
import { SelectionContext, useSelection } from "./use-selection";

interface Props extends Pick<SelectionBarProps, "deleteWarning"> {
  /** The meetups that the screen lists, which is what All means. Null while it lists none. */
  filter: Omit<MeetupFilter, "order"> | null;
  header: ReactNode;
  addButton?: ReactNode;
  children: ReactNode;
}

/** A screen with a list of meetups. While they are being selected, its header and "+" give way. */
export function SelectableScreen({
  filter,
  header,
  addButton,
  children,
  ...bar
}: Props): ReactNode {
  const selection = useSelection(filter);
  return (
    <SelectionContext value={selection}>
      <Screen header={selection.isOn ? <SelectionHeader selection={selection} /> : header}>
        {children}
        {selection.isOn ? <SelectionBar {...bar} selection={selection} /> : addButton}
      </Screen>
    </SelectionContext>
  );
}

import { COLUMN_ROLES, withRole, type Sheet, type SheetLayout } from "@meetup/import";
import type { ReactNode } from "react";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { useText } from "../../text/catalogue";
import { Disclosure } from "./Disclosure";

interface Props {
  sheet: Sheet;
  onChange(layout: SheetLayout): void;
}

/** What each column was taken for. It starts open if a meetup can't do without a correction. */
export function Columns({
  sheet: { columns, headings, samples, dayOrder },
  onChange,
}: Props): ReactNode {
  const { importing, book } = useText();
  const filled = columns
    .map((role, at) => ({ role, at, heading: headings[at] || importing.column(at + 1) }))
    .filter(({ at }) => samples[at]);
  const headingsOf = (isRead: boolean): string[] =>
    filled.filter(({ role }) => (role !== null) === isRead).map(({ heading }) => heading);

  return (
    <Disclosure
      title={importing.columns}
      detail={importing.columnsRead(headingsOf(true), headingsOf(false))}
      startsOpen={!columns.includes("date") || !columns.includes("friends")}
    >
      {filled.map(({ role, at, heading }) => (
        <Disclosure
          key={at}
          title={importing.takenAs(heading, role ? book.headings[role] : importing.unused)}
          detail={samples[at]}
        >
          <ChipRow label={heading}>
            {[...COLUMN_ROLES, null].map((choice) => (
              <Chip
                key={choice}
                label={choice ? book.headings[choice] : importing.unused}
                isChosen={choice === role}
                onPress={() => onChange({ columns: withRole(columns, at, choice), dayOrder })}
              />
            ))}
          </ChipRow>
        </Disclosure>
      ))}
    </Disclosure>
  );
}

import type { Sheet, SheetLayout } from "@meetup/import";
import type { ReactNode } from "react";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { Field } from "../../components/form/Field";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";

interface Props {
  sheet: Sheet;
  onChange(layout: SheetLayout): void;
}

/** Asks about one of the file's own dates, which is easier to answer than "day or month first?". */
export function DayQuestion({
  sheet: { question, columns, dayOrder },
  onChange,
}: Props): ReactNode {
  const { importing } = useText();
  const formats = useFormats();
  if (!question) return null;
  const label = importing.whichDay(question.cell);
  return (
    <Field label={label}>
      <ChipRow label={label}>
        {question.answers.map(({ order, day }) => (
          <Chip
            key={order}
            label={formats.shortDate(day)}
            isChosen={order === dayOrder}
            onPress={() => onChange({ columns, dayOrder: order })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

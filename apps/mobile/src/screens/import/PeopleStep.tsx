import type { SheetLayout } from "@meetup/import";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { AddName } from "./AddName";
import type { StepProps } from "./choices";
import { Columns } from "./Columns";
import { DayQuestion } from "./DayQuestion";
import { LongNames } from "./LongNames";
import { People } from "./People";
import { Question } from "./Question";
import { Remarks } from "./Remarks";

interface Props extends StepProps {
  onCorrect(layout: SheetLayout): void;
}

export function PeopleStep({ file, plan, choices, onChange, onCorrect }: Props): ReactNode {
  const { importing } = useText();
  const { kind, sheet } = file;
  return (
    <>
      <Question title={importing.questions[kind]} hint={importing.hints[kind]} />
      {sheet && <DayQuestion sheet={sheet} onChange={onCorrect} />}
      <People file={file} people={plan.people} onChange={onChange} />
      {kind === "calendar" && <AddName onChange={onChange} />}
      <LongNames people={plan.people} edits={choices.edits} onChange={onChange} />
      {sheet && <Columns sheet={sheet} onChange={onCorrect} />}
      {/* With nobody to tick there is no preview to say why. */}
      {plan.people.length === 0 && <Remarks remarks={plan.remarks} />}
    </>
  );
}

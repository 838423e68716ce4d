import type { Choices, ImportFile, ImportPlan, PlannedPurpose } from "@meetup/import";
import type { Catalogue } from "../../text/catalogue";
import { purposeName } from "../../text/wording";

export type ChangeChoices = (change: (choices: Choices) => Choices) => void;

export interface StepProps {
  file: ImportFile;
  /** It can be a moment behind `choices`. */
  plan: ImportPlan;
  choices: Choices;
  onChange: ChangeChoices;
}

/** A newly ticked person goes last, as new looks are given in that order. */
export function withTicks(choices: Choices, keys: readonly string[], isTicked: boolean): Choices {
  const ticks = new Map(choices.ticks);
  for (const key of keys) {
    if (ticks.get(key) !== isTicked) ticks.delete(key);
    ticks.set(key, isTicked);
  }
  return { ...choices, ticks };
}

export const withAnswers =
  (
    question: "entryTicks" | "birthdayTicks" | "pairings" | "returns",
    keys: readonly string[],
    answer: boolean,
  ) =>
  (choices: Choices): Choices => ({
    ...choices,
    [question]: new Map([...choices[question], ...keys.map((key) => [key, answer] as const)]),
  });

export function choiceName(text: Catalogue, purpose: PlannedPurpose | null): string {
  if (!purpose) return text.importing.noPurpose;
  const { id, label } = purpose;
  return id === null ? text.importing.newPurpose(label) : purposeName(text, id, label);
}

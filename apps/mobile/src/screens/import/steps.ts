import type { ImportFile, ImportPlan } from "@meetup/import";
import type { Catalogue } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";

export type Step = "people" | "purposes" | "events";

/** The last of them ends with the preview. */
export function stepsOf({ kind }: ImportFile, { purposeWords }: ImportPlan): Step[] {
  if (kind !== "calendar") return ["people", "purposes"];
  return purposeWords.length > 0 ? ["people", "purposes", "events"] : ["people", "events"];
}

export function importLabel(
  { importing }: Catalogue,
  { meetups, updates, birthdays }: ImportPlan,
): string {
  const [added, updated] = [meetups.length, updates.length];
  if (updated > 0)
    return added > 0 ? importing.startAndUpdate(added, updated) : importing.update(updated);
  return added === 0 && birthdays.size > 0
    ? importing.addBirthdays(birthdays.size)
    : importing.start(added);
}

/** What keeps the user from going on, if anything. */
export function obstacleIn(
  { importing, problems }: Catalogue,
  { sheet }: ImportFile,
  plan: ImportPlan,
  isLastStep: boolean,
): string | undefined {
  const ticked = plan.people.filter(({ isTicked }) => isTicked);
  if (sheet?.question && !sheet.dayOrder) return importing.dayRequired;
  const changeCount = plan.meetups.length + plan.updates.length + plan.birthdays.size;
  if (changeCount === 0 && isLastStep) return importing.nothingToImport;
  if (plan.meetups.length === 0 && ticked.length === 0) return importing.nobodyTicked;
  return problemMessage(problems.name, ticked.find(({ problem }) => problem)?.problem ?? undefined);
}

import type { OpenImport } from "@meetup/diary";
import { listEvents, type Choices, type SheetLayout } from "@meetup/import";
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "../../components/screen/Page";
import type { ScrollHandle } from "../../device/text-input/keyboard";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { AllEvents } from "./AllEvents";
import type { ChangeChoices } from "./choices";
import { EventsStep } from "./EventsStep";
import { ImportBar } from "./ImportBar";
import { MATCH_GROUPS, type MatchGroup } from "./match-groups";
import { MatchCard } from "./MatchCard";
import { MatchList } from "./MatchList";
import { PeopleStep } from "./PeopleStep";
import { Preview } from "./Preview";
import { PurposesStep } from "./PurposesStep";
import { SoFar } from "./SoFar";
import { importLabel, obstacleIn, stepsOf, type Step } from "./steps";

interface Props {
  opened: OpenImport;
  choices: Choices;
  /** While it is being written. */
  percent: number | null;
  onChange: ChangeChoices;
  onCorrect(layout: SheetLayout): void;
  onImport(): void;
}

export function ImportForm(props: Props): ReactNode {
  const { opened, choices, percent, onChange, onCorrect, onImport } = props;
  const text = useText();
  const [step, setStep] = useState<Step>("people");
  const [wasRefused, setWasRefused] = useState(false);
  // While a long list is open, planning waits for "Done", so a tick is quick in any file.
  const [list, setList] = useState<{ of: MatchGroup | "events"; openedWith: Choices } | null>(null);
  const page = useRef<ScrollHandle>(null);
  // Typing a name stays ahead of planning a long file.
  const planned = useDeferredValue(list?.openedWith ?? choices);
  const plan = useMemo(() => opened.plan(planned), [opened, planned]);
  const { file } = opened;
  const events = useMemo(() => (step === "events" ? listEvents(plan) : []), [plan, step]);

  const steps = stepsOf(file, plan);
  const isLast = step === steps.at(-1);
  const shared = { file, plan, choices, onChange };

  function goTo(next: Step): void {
    setWasRefused(false);
    setStep(next);
  }

  function advance(): void {
    const latest = planned === choices ? plan : opened.plan(choices);
    if (obstacleIn(text, file, latest, isLast) !== undefined) {
      setWasRefused(true);
      if (file.sheet?.question && !file.sheet.dayOrder) page.current?.scrollTo({ y: 0 });
    } else if (isLast) onImport();
    else goTo(stepsOf(file, latest)[steps.indexOf(step) + 1] ?? step);
  }

  if (list) {
    return (
      <>
        {list.of === "events" ? (
          <AllEvents events={events} choices={choices} onChange={onChange} />
        ) : (
          <MatchList {...shared} group={list.of} />
        )}
        <ImportBar label={text.importing.done} onPress={() => setList(null)} />
      </>
    );
  }
  return (
    <>
      <Page key={step} ref={page}>
        <View style={[styles.form, percent !== null && styles.busy]}>
          <SoFar
            file={file}
            plan={plan}
            done={steps.slice(0, steps.indexOf(step))}
            onReturn={goTo}
          />
          {step === "people" && <PeopleStep {...shared} onCorrect={onCorrect} />}
          {step === "purposes" && <PurposesStep {...shared} />}
          {step === "events" && (
            <EventsStep
              {...shared}
              events={events}
              onShowAll={() => setList({ of: "events", openedWith: choices })}
            />
          )}
          {isLast &&
            MATCH_GROUPS.map((group) => (
              <MatchCard
                key={group}
                {...shared}
                group={group}
                onSeeEach={() => setList({ of: group, openedWith: choices })}
              />
            ))}
          {isLast && <Preview plan={plan} />}
        </View>
      </Page>
      <ImportBar
        label={isLast ? importLabel(text, plan) : text.importing.next}
        obstacle={wasRefused ? obstacleIn(text, file, plan, isLast) : undefined}
        percent={percent}
        onPress={advance}
      />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.l },
  busy: { opacity: 0.5, pointerEvents: "none" },
});

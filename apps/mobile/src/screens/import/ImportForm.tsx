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
  // While every event is listed, planning waits for "Done", so a tick is quick in any calendar.
  const [listedWith, setListedWith] = useState<Choices | null>(null);
  const page = useRef<ScrollHandle>(null);
  // Typing a name stays ahead of planning a long file.
  const planned = useDeferredValue(listedWith ?? choices);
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

  if (listedWith) {
    return (
      <>
        <AllEvents events={events} choices={choices} onChange={onChange} />
        <ImportBar label={text.importing.done} onPress={() => setListedWith(null)} />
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
            <EventsStep {...shared} events={events} onShowAll={() => setListedWith(choices)} />
          )}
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

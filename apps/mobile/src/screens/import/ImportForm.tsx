import type { OpenImport } from "@meetup/diary";
import { NO_CHOICES, type Choices, type SheetLayout } from "@meetup/import";
import { useDeferredValue, useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "../../components/screen/Page";
import type { ScrollHandle } from "../../device/text-input/keyboard";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import { SPACE } from "../../theme/tokens";
import { AddName } from "./AddName";
import { Columns } from "./Columns";
import { DayQuestion } from "./DayQuestion";
import { ImportBar } from "./ImportBar";
import { Introduction } from "./Introduction";
import { LongNames } from "./LongNames";
import { People } from "./People";
import { Preview } from "./Preview";

interface Props {
  opened: OpenImport;
  /** While it is being written. */
  percent: number | null;
  onCorrect(layout: SheetLayout): void;
  onImport(choices: Choices): void;
}

export function ImportForm({ opened, percent, onCorrect, onImport }: Props): ReactNode {
  const text = useText();
  const { file } = opened;
  const { sheet } = file;
  const [choices, setChoices] = useState(NO_CHOICES);
  const [wasRefused, setWasRefused] = useState(false);
  const page = useRef<ScrollHandle>(null);
  const asksDay = sheet?.question && !sheet.dayOrder;
  // Typing a name stays ahead of planning a long file.
  const plan = opened.plan(useDeferredValue(choices));

  function obstacleIn({ friends, meetups }: typeof plan): string | undefined {
    if (asksDay) return text.importing.dayRequired;
    if (meetups.length === 0) return text.importing.nothingToImport;
    return problemMessage(
      text.problems.name,
      friends.find(({ problem }) => problem)?.problem ?? undefined,
    );
  }

  function submit(): void {
    const isRefused = obstacleIn(opened.plan(choices)) !== undefined;
    setWasRefused(isRefused);
    if (asksDay) page.current?.scrollTo({ y: 0 });
    if (!isRefused) onImport(choices);
  }

  return (
    <>
      <Page ref={page}>
        <View style={[styles.form, percent !== null && styles.busy]}>
          <Introduction file={file} />
          {sheet && <DayQuestion sheet={sheet} onChange={onCorrect} />}
          <People file={file} people={plan.people} onChange={setChoices} />
          {file.kind === "calendar" && <AddName onChange={setChoices} />}
          <LongNames people={plan.people} edits={choices.edits} onChange={setChoices} />
          {sheet && <Columns sheet={sheet} onChange={onCorrect} />}
          <Preview plan={plan} />
        </View>
      </Page>
      <ImportBar
        count={plan.meetups.length}
        obstacle={wasRefused ? obstacleIn(plan) : undefined}
        percent={percent}
        onImport={submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.l },
  busy: { opacity: 0.5, pointerEvents: "none" },
});

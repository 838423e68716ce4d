import type { ListedEvent } from "@meetup/import";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Field } from "../../components/form/Field";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { withAnswers, type StepProps } from "./choices";
import { EventRow } from "./EventRow";
import { Question } from "./Question";
import { TickRow } from "./TickRow";

const OF_EACH_SORT = 6;

/** The first that are doubted and the first that aren't, so that both sorts are seen. */
function sampleOf(events: readonly ListedEvent[]): ListedEvent[] {
  return [false, true].flatMap((isDoubted) =>
    events.filter(({ doubt }) => (doubt !== null) === isDoubted).slice(0, OF_EACH_SORT),
  );
}

interface Props extends StepProps {
  events: readonly ListedEvent[];
  onShowAll(): void;
}

export function EventsStep({ events, plan, choices, onChange, onShowAll }: Props): ReactNode {
  const { importing, writing } = useText();
  const formats = useFormats();
  const series = sampleOf(events.filter(({ count }) => count > 1));
  const single = sampleOf(events.filter(({ count }) => count === 1));
  const section = (label: string, shown: readonly ListedEvent[]): ReactNode =>
    shown.length > 0 && (
      <Field label={label}>
        <View>
          {shown.map((event) => (
            <EventRow key={event.key} event={event} choices={choices} onChange={onChange} />
          ))}
        </View>
      </Field>
    );

  return (
    <>
      <Question title={importing.whichEvents} />
      {section(importing.repeating, series)}
      {plan.foundBirthdays.size > 0 && (
        <Field label={importing.birthdays}>
          <View>
            <SomeOf items={[...plan.foundBirthdays]} atFirst={OF_EACH_SORT}>
              {([{ key, name }, birthday]) => (
                <TickRow
                  key={key}
                  title={writing.series([name, formats.birthday(birthday)])}
                  details={[importing.birthdayNote]}
                  isTicked={choices.birthdayTicks.get(key) ?? true}
                  onTick={(isTicked) => onChange(withAnswers("birthdayTicks", [key], isTicked))}
                />
              )}
            </SomeOf>
          </View>
        </Field>
      )}
      {section(importing.once, single)}
      {events.length > series.length + single.length && (
        <View style={styles.all}>
          <Button label={importing.allEvents(events.length)} onPress={onShowAll} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ all: { alignItems: "flex-start", marginVertical: -SPACE.m } });

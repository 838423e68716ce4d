import type { Choices, Person } from "@meetup/import";
import { TEXT_LIMITS } from "@meetup/model";
import type { ReactNode } from "react";
import { Text } from "../../components/controls/Text";
import { TextField } from "../../components/form/TextField";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import type { ChangeChoices } from "./choices";

interface Props {
  people: readonly Person[];
  edits: Choices["edits"];
  onChange: ChangeChoices;
}

export function LongNames({ people, edits, onChange }: Props): ReactNode {
  const text = useText();
  const long = people.filter(({ isTicked, isTooLong }) => isTicked && isTooLong);
  if (long.length === 0) return null;
  return (
    <>
      <Text kind="caption" tone="secondary">
        {text.importing.longNames}
      </Text>
      <SomeOf items={long} atFirst={10}>
        {({ key, written, name, problem }) => (
          <TextField
            key={key}
            label={text.importing.nameFor(written)}
            value={edits.get(key) ?? name}
            limit={TEXT_LIMITS.name}
            error={problemMessage(text.problems.name, problem ?? undefined)}
            autoCapitalize="words"
            onChangeText={(typed) =>
              onChange((choices) => ({ ...choices, edits: new Map(choices.edits).set(key, typed) }))
            }
          />
        )}
      </SomeOf>
    </>
  );
}

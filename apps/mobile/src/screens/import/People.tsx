import type { ImportFile, Person } from "@meetup/import";
import { groupBy } from "@meetup/model";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { withTicks, type ChangeChoices } from "./choices";
import { PeopleGroup } from "./PeopleGroup";

interface Props {
  file: ImportFile;
  people: readonly Person[];
  onChange: ChangeChoices;
}

/** In the file's own groups. A tick moves nobody, so the next chip stays under the thumb. */
export function People({ file, people, onChange }: Props): ReactNode {
  const { importing } = useText();
  const isUndivided =
    file.kind === "daylio" && people.every((each) => !each.group && !each.isTickedByDefault);
  const others = isUndivided ? importing.activities : importing.others[file.kind];
  const groups = groupBy(
    people,
    (each) => each.group ?? (each.isTickedByDefault ? importing.people : others),
  );

  return [...new Set([importing.people, ...file.groups.values(), others])].map((title) => {
    const members = groups.get(title);
    return (
      members && (
        <PeopleGroup
          key={title}
          title={title}
          people={members}
          onTick={(keys, isTicked) => onChange((choices) => withTicks(choices, keys, isTicked))}
        />
      )
    );
  });
}

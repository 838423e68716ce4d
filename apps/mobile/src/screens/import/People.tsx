import { likelyNamesAmong, type ImportFile, type Person } from "@meetup/import";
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

/** In the file's own groups, likely names first. A tick moves nobody, so the next chip stays under the thumb. */
export function People({ file, people, onChange }: Props): ReactNode {
  const { importing } = useText();
  const names = likelyNamesAmong(
    file.kind === "daylio" ? people.map(({ written }) => written) : [],
  );
  const isName = ({ written, isOnlyInTitles }: Person): boolean =>
    isOnlyInTitles || names.has(written);
  const likely = file.kind === "calendar" ? importing.namesInTitles : importing.likelyNames;
  const isUndivided =
    file.kind === "daylio" &&
    names.size === 0 &&
    people.every((each) => !each.group && !each.isTickedByDefault);
  const others = isUndivided ? importing.activities : importing.others[file.kind];
  const groups = groupBy(
    [...people].sort((a, b) => Number(names.has(b.written)) - Number(names.has(a.written))),
    (each) =>
      each.group ?? (each.isTickedByDefault ? importing.people : isName(each) ? likely : others),
  );

  return [...new Set([importing.people, likely, ...file.groups.values(), others])].map((title) => {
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

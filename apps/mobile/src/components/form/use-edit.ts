import {
  applyEdit,
  isSameForm,
  openEdit,
  withChanges,
  type Edit,
  type FieldRules,
  type StoredEdit,
} from "@meetup/model";
import { useLayoutEffect, useRef, useState } from "react";

export interface EditSource<Draft> {
  fields: FieldRules<Draft>;
  /** The record as it is at this moment, or a blank form if the diary doesn't have it. */
  start: Draft;
  isStored: boolean;
  /** What the form held when the app was closed. It is read once. */
  unfinished?: StoredEdit<Draft>;
  /** In place of `applyEdit`, for a form that also refers to other records. */
  apply?(this: void, edit: Edit<Draft>, record: Draft): Draft;
}

interface Editor<Draft> {
  /** For work that outlasts a render, such as a save. */
  latest(): Edit<Draft> & { isChanged: boolean; isGone: boolean };
  change(changes: Partial<Draft>): void;
  /** Starts again as this new record. */
  restart(blank: Draft): void;
}

/** What the user has entered, and the latest form that had nothing to lose. */
interface Entered<Draft> {
  edit: Edit<Draft>;
  untouched: Draft;
}

type Shown<Draft> = ReturnType<Editor<Draft>["latest"]>;

function show<Draft>(source: EditSource<Draft>, { edit, untouched }: Entered<Draft>): Shown<Draft> {
  const { fields, isStored, apply = (one, record) => applyEdit(fields, one, record) } = source;
  const form = apply(edit, untouched);
  return {
    form,
    base: edit.base && untouched,
    isChanged: !isSameForm(fields, form, apply({ form: untouched, base: null }, untouched)),
    isGone: edit.base !== null && !isStored,
  };
}

/** Keeps what the user has changed apart from the record, and shows the two together. */
export function useEdit<Draft>(source: EditSource<Draft>): [Shown<Draft>, Editor<Draft>] {
  const { fields, start, isStored, unfinished } = source;
  const [entered, setEntered] = useState((): Entered<Draft> => {
    const edit = openEdit(start, isStored, unfinished);
    return { edit, untouched: isStored ? start : (edit.base ?? start) };
  });
  if (isStored && !isSameForm(fields, entered.untouched, start)) {
    setEntered({ ...entered, untouched: start });
  }

  const latest = useRef({ source, entered });
  useLayoutEffect(() => {
    latest.current = {
      source,
      entered: { ...latest.current.entered, untouched: entered.untouched },
    };
  }, [source, entered.untouched]);

  const [editor] = useState((): Editor<Draft> => {
    function enter(next: Entered<Draft>): void {
      latest.current.entered = next;
      setEntered(next);
    }
    return {
      latest: () => show(latest.current.source, latest.current.entered),
      change: (changes) => {
        const { edit, untouched } = latest.current.entered;
        enter({ edit: withChanges(edit, changes, untouched), untouched });
      },
      restart: (blank) => enter({ edit: openEdit(blank, false), untouched: blank }),
    };
  });
  return [show(source, entered), editor];
}

import type { Checked, Problems } from "@meetup/model";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { use, useEffect, useRef, useState } from "react";
import { shallowEqual } from "react-redux";
import { confirm } from "../../device/confirm";
import { noting } from "../../device/failures/failure-log";
import { onBackground } from "../../device/foreground";
import { useAppDispatch } from "../../state/hooks";
import { showNotice } from "../../state/notice";
import { ReaderContext } from "../../state/reader";
import { useText } from "../../text/catalogue";
import { createDraftKeeper, type DraftPlace } from "./draft-keeper";

export type Change<Draft> = (edit: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

/** Resolves to whether the form is done with. */
type Ending = () => Promise<boolean>;

/** The first four are read once, when the form opens. */
export interface FormRules<Draft, Value> {
  start: Draft;
  /** The form with nothing to lose, if that is not `start`. Null if there is no such form. */
  untouched?: Draft | null;
  isSame?(a: Draft, b: Draft): boolean;
  place?: DraftPlace<Draft>;
  check(draft: Draft): Checked<Draft, Value>;
  /** It also deletes the stored draft, in the same transaction. */
  save(value: Value): Promise<boolean>;
}

export interface Form<Draft> {
  draft: Draft;
  /** Empty until the first refusal; from then on it follows every change. */
  problems: Problems<Draft>;
  refusals: number;
  change: Change<Draft>;
  /** Starts again from this, with nothing to lose. */
  restart(draft: Draft): void;
  /** Stores the draft now, and not after the usual pause. */
  flush(): Promise<void>;
  /** Refuses the form if it isn't valid. */
  validate(): boolean;
  /** Validates, saves and leaves. */
  submit(): void;
  /** Runs another ending, such as a delete, and leaves without asking if it succeeds. */
  finish(ending: Ending): void;
}

/** A screen's form. It asks before changes are left, by Cancel, Back or the iOS swipe. */
export function useForm<Draft extends object, Value>(rules: FormRules<Draft, Value>): Form<Draft> {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reader = use(ReaderContext);
  const [draft, setDraft] = useState(rules.start);
  const [refusals, setRefusals] = useState(0);
  // Work that outlasts a render, such as a save, reads the form from here.
  const latest = useRef(draft);
  const phase = useRef<"editing" | "ending" | "left">("editing");

  const [{ isChanged, isStale, keeper, place, setUntouched }] = useState(() => {
    const { start, isSame = shallowEqual, place } = rules;
    let { untouched = start } = rules;
    const setUntouched = (form: Draft): void => void (untouched = form);
    const isChanged = (form: Draft): boolean => untouched === null || !isSame(form, untouched);
    const keeper = createDraftKeeper<Draft>(
      async (form) => (isChanged(form) ? place?.save(form) : place?.discard()),
      () => dispatch(showNotice("draftFailed")),
    );
    // A stored draft can equal the record, once something that it added has been deleted.
    const isStale = start !== untouched && !isChanged(start);
    return { isChanged, isStale, keeper, place, setUntouched };
  });

  useEffect(() => {
    if (isStale) keeper.keep(latest.current);
    const stopListening = onBackground(keeper.flush);
    return () => {
      stopListening();
      void keeper.flush();
    };
  }, [keeper, isStale]);

  /** A discarded form stays on screen if the same step would close another, which the user keeps. */
  function resumeIfStayed(): void {
    if (phase.current !== "left" || !navigation.isFocused()) return;
    phase.current = "editing";
    keeper.resume();
    reader?.setPaused(false);
  }

  const change: Change<Draft> = (edit) => {
    resumeIfStayed();
    const before = latest.current;
    latest.current = { ...before, ...(typeof edit === "function" ? edit(before) : edit) };
    setDraft(latest.current);
    keeper.keep(latest.current);
  };

  async function end(ending: Ending, leave: () => void): Promise<void> {
    if (phase.current !== "editing") return;
    phase.current = "ending";
    // What the ending changes would be read again, ahead of the screen that comes next.
    reader?.setPaused(true);
    const isDone = await ending();
    phase.current = isDone ? "left" : "editing";
    if (isDone) leave();
    else reader?.setPaused(false);
  }

  async function discard(): Promise<boolean> {
    // The user may leave even while writes fail.
    await place?.discard().catch(noting("drafts"));
    return true;
  }

  usePreventRemove(isChanged(draft), ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    const ask: Ending = async () =>
      (await confirm(text.common.discardQuestion)) && keeper.endWith(discard);
    if (phase.current === "left") leave();
    else void end(ask, leave);
  });

  function finish(ending: Ending): void {
    resumeIfStayed();
    // A save that had to wait may find that the user has gone elsewhere.
    if (navigation.isFocused()) void end(() => keeper.endWith(ending), navigation.goBack);
  }

  function checkOrRefuse(): Checked<Draft, Value> {
    const checked = rules.check(latest.current);
    if (!checked.ok) setRefusals((count) => count + 1);
    return checked;
  }

  const shown = refusals > 0 ? rules.check(draft) : null;
  return {
    draft,
    problems: shown && !shown.ok ? shown.problems : {},
    refusals,
    change,
    restart: (next) => {
      setUntouched(next);
      setRefusals(0);
      change(next);
    },
    flush: keeper.flush,
    validate: () => checkOrRefuse().ok,
    submit: () => {
      const checked = checkOrRefuse();
      if (checked.ok) finish(() => rules.save(checked.value));
    },
    finish,
  };
}

import type { Checked, Edit, Problems } from "@meetup/model";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { use, useEffect, useRef, useState } from "react";
import { confirm } from "../../device/dialogs/confirm";
import { noting } from "../../device/failures/failure-log";
import { onBackground } from "../../device/lifecycle/foreground";
import { ScreenReadsContext } from "../../state/cache/screen-reads";
import { useAppDispatch } from "../../state/hooks";
import { showNotice } from "../../state/slices/notice";
import { useText } from "../../text/catalogue";
import { useOnChange } from "../hooks/use-on-change";
import { useSpareTime } from "../hooks/use-spare-time";
import { createDraftKeeper, type DraftPlace } from "./draft-keeper";
import { useEdit, type EditSource } from "./use-edit";

export type Change<Draft> = (edit: Partial<Draft> | ((draft: Draft) => Partial<Draft>)) => void;

/** Resolves to whether the form is done with. */
type Ending = () => Promise<boolean>;

export interface FormRules<Draft, Value> extends EditSource<Draft> {
  /** It is read once, when the form opens. */
  place?: DraftPlace<Edit<Draft>>;
  check(draft: Draft): Checked<Draft, Value>;
  /** Writes what differs from `base`, and deletes the stored draft, in one transaction. */
  save(value: Value, base: Draft | null): Promise<boolean>;
}

export interface Form<Draft> {
  draft: Draft;
  /** The record as the form last saw it. Null for a new one. */
  base: Draft | null;
  /** Empty until the first refusal; from then on it follows every change. */
  problems: Problems<Draft>;
  refusals: number;
  /** Whether its record has left the diary. Saving then adds it as a new one. */
  isGone: boolean;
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

/** A screen's form, which follows the diary. It asks before changes are left, by Cancel, Back or the iOS swipe. */
export function useForm<Draft extends object, Value>(rules: FormRules<Draft, Value>): Form<Draft> {
  const text = useText();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const screenReads = use(ScreenReadsContext);
  const [{ form: draft, base, isChanged, isGone }, editor] = useEdit(rules);
  const [refusals, setRefusals] = useState(0);
  const phase = useRef<"editing" | "ending" | "left">("editing");
  const hasDraft = useRef(rules.unfinished !== undefined);

  const [place] = useState(rules.place);
  const [keeper] = useState(() =>
    createDraftKeeper<Edit<Draft> | null>(
      async (edit) => (edit ? place?.save(edit) : place?.discard()),
      () => dispatch(showNotice("draftFailed")),
    ),
  );

  function keepDraft(): void {
    const { form, base, isChanged } = editor.latest();
    hasDraft.current = isChanged;
    keeper.keep(isChanged ? { form, base } : null);
  }

  // The diary can take away the only change, as by deleting a ticked friend, and bring it back.
  useEffect(() => {
    if (hasDraft.current !== editor.latest().isChanged) keepDraft();
  });
  // A record that is deleted takes its draft with it.
  useOnChange(isGone, keepDraft);

  useEffect(() => {
    const stopListening = onBackground(keeper.flush);
    return () => {
      stopListening();
      void keeper.flush();
    };
  }, [keeper]);

  /** A discarded form stays on screen if the same step would close another, which the user keeps. */
  function resumeIfStayed(): void {
    if (phase.current !== "left" || !navigation.isFocused()) return;
    phase.current = "editing";
    keeper.resume();
    screenReads?.setPaused(false);
  }

  const change: Change<Draft> = (edit) => {
    resumeIfStayed();
    editor.change(typeof edit === "function" ? edit(editor.latest().form) : edit);
    keepDraft();
  };

  async function end(ending: Ending, leave: () => void): Promise<void> {
    if (phase.current !== "editing") return;
    phase.current = "ending";
    // What the ending changes would be read again, ahead of the screen that comes next.
    screenReads?.setPaused(true);
    const isDone = await ending();
    phase.current = isDone ? "left" : "editing";
    if (isDone) leave();
    else screenReads?.setPaused(false);
  }

  async function discard(): Promise<boolean> {
    // The user may leave even while writes fail.
    await place?.discard().catch(noting("drafts"));
    return true;
  }

  usePreventRemove(isChanged, ({ data }) => {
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
    const checked = rules.check(editor.latest().form);
    if (!checked.ok) setRefusals((count) => count + 1);
    return checked;
  }

  // The first check loads the validator, which Save would otherwise wait for.
  useSpareTime(() => rules.check(draft), isChanged);

  const shown = refusals > 0 ? rules.check(draft) : null;
  return {
    draft,
    base,
    problems: shown && !shown.ok ? shown.problems : {},
    refusals,
    isGone,
    change,
    restart: (next) => {
      editor.restart(next);
      setRefusals(0);
      change(next);
    },
    flush: keeper.flush,
    validate: () => checkOrRefuse().ok,
    submit: () => {
      const checked = checkOrRefuse();
      // `isGone` is as the user saw it, so a save that had to wait brings no record back unasked.
      if (checked.ok) finish(() => rules.save(checked.value, isGone ? null : editor.latest().base));
    },
    finish,
  };
}

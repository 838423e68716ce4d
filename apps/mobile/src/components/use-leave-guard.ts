import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm } from "../device/confirm";
import { useText } from "../text/catalogue";

export interface LeaveGuard {
  /** Runs a save or a delete, once at a time, and leaves without asking if it succeeds. */
  finish(attempt: () => Promise<boolean>): Promise<void>;
}

/** Asks before a changed form is left, whether by Cancel, Android's Back or the iOS swipe. */
export function useLeaveGuard(isChanged: boolean, discard?: () => Promise<boolean>): LeaveGuard {
  const text = useText();
  const navigation = useNavigation();
  const phase = useRef<"editing" | "busy" | "leaving">("editing");

  async function leaveAfter(attempt: () => Promise<boolean>, leave: () => void): Promise<void> {
    if (phase.current !== "editing") return;
    phase.current = "busy";
    const isDone = await attempt().catch(() => false);
    phase.current = isDone ? "leaving" : "editing";
    if (isDone) leave();
  }

  async function agreeToDiscard(): Promise<boolean> {
    const isAgreed = await confirm(text.common.discardQuestion);
    return isAgreed && (discard ? discard() : true);
  }

  usePreventRemove(isChanged, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (phase.current === "leaving") leave();
    else void leaveAfter(agreeToDiscard, leave);
  });

  return { finish: (attempt) => leaveAfter(attempt, () => navigation.goBack()) };
}

import { useNavigation, useNavigationState } from "@react-navigation/native";
import { createContext, use, useState, type ReactNode } from "react";
import { useStore } from "react-redux";
import { InFrontContext } from "../components/controls/in-front";
import { TroubleContext } from "../components/screen/Screen";
import type { Revisions } from "../state/cache/revisions";
import { ScreenReadsContext, type ScreenReads, type Trouble } from "../state/cache/screen-reads";
import { useAppSelector } from "../state/hooks";
import type { AppState } from "../state/store";

/** The screen just behind the front one shows during a swipe back, so it is kept up to date. */
type Sight = "front" | "behind" | "hidden";

const SightContext = createContext<Sight>("front");

function useSight(routeKey: string): Sight {
  const outer = use(SightContext);
  return useNavigationState(({ type, routes, index }) => {
    if (routes[index]?.key === routeKey) return outer;
    return type === "stack" && routes[index - 1]?.key === routeKey ? "behind" : "hidden";
  });
}

/** It asks the navigator, as a prepared screen's own `isFocused` would say no for ever. */
function useIsInFront(routeKey: string): () => boolean {
  const isOuterInFront = use(InFrontContext);
  const navigation = useNavigation();
  const [isInFront] = useState(() => (): boolean => {
    const state = navigation.getState();
    return state?.routes[state.index]?.key === routeKey && isOuterInFront();
  });
  return isInFront;
}

const namesDiffer = (a: Revisions, b: Revisions): boolean =>
  a.friends !== b.friends || a.purposes !== b.purposes || a.profile !== b.profile;

/** Wraps each screen: holds its reads still while it is hidden, and tells it how they fare. */
export function ReadScope({
  routeKey,
  children,
}: {
  routeKey: string;
  children: ReactNode;
}): ReactNode {
  const sight = useSight(routeKey);
  const isInFront = useIsInFront(routeKey);
  const [isPaused, setPaused] = useState(false);
  const isStill = isPaused || sight === "hidden";
  const latest = useAppSelector((state) => (isStill ? null : state.revisions));
  const store = useStore<AppState>();
  const [seen, setSeen] = useState(() => ({
    sight,
    revisions: store.getState().revisions,
    hasMissed: false,
  }));
  const revisions = latest ?? seen.revisions;
  if (revisions !== seen.revisions) {
    const hasMissed =
      seen.sight === "hidden" ||
      (seen.sight === "behind" && namesDiffer(revisions, seen.revisions));
    setSeen({ sight, revisions, hasMissed });
  } else if (sight !== seen.sight) setSeen({ ...seen, sight });

  const [troubles, setTroubles] = useState({ failed: 0, stale: 0 });
  const [report] = useState((): ScreenReads["report"] => (trouble) => {
    const add = (step: number): void =>
      setTroubles((counts) => ({ ...counts, [trouble]: counts[trouble] + step }));
    add(1);
    return () => add(-1);
  });
  // What the user changes in front of their eyes stays on show until it has been read again.
  const trouble: Trouble | null =
    troubles.failed > 0 ? "failed" : troubles.stale > 0 && seen.hasMissed ? "stale" : null;

  return (
    <SightContext value={sight}>
      <ScreenReadsContext value={{ revisions, setPaused, report }}>
        <TroubleContext value={trouble}>
          <InFrontContext value={isInFront}>{children}</InFrontContext>
        </TroubleContext>
      </ScreenReadsContext>
    </SightContext>
  );
}

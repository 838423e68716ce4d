import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationState,
  type Route,
} from "@react-navigation/native";
import { use, useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "react-redux";
import type { AppState } from "../state/store";
import type { StackRoutes } from "./routes";

/** For the control that opens the screen. */
export interface PreparedScreen {
  /** Draws it out of sight. */
  onPressIn(this: void): void;
  onPress(this: void): void;
}

type StackState = NavigationState & { preloadedRoutes?: Route<string>[] };

/** Whatever a screen may take as its starting point when it is first drawn. */
const momentOf = ({ revisions, now, calendar }: AppState): string =>
  JSON.stringify([revisions, now, calendar.month, calendar.selectedDay, calendar.spotlightId]);

/** Lets a pushed screen be drawn before it is opened. One drawn at an earlier moment is thrown away. */
export function usePreparedScreen<Name extends keyof StackRoutes>(
  name: Name,
  paramsOf: () => StackRoutes[Name],
): PreparedScreen {
  const root = use(NavigationContainerRefContext);
  const store = useStore<AppState>();
  const drawn = useRef<{ key?: string; moment?: string; params?: object }>({});

  const stack = (): StackState | undefined => root?.getRootState();
  const waitingKey = (): string | undefined =>
    stack()?.preloadedRoutes?.find((route) => route.name === name)?.key;
  const isWaiting = (): boolean => waitingKey() === (drawn.current.key ?? null);

  function discard(): void {
    const state = stack();
    if (!state || !waitingKey()) return;
    const preloadedRoutes = state.preloadedRoutes?.filter((route) => route.name !== name);
    const without: StackState = { ...state, preloadedRoutes };
    root?.resetRoot(without);
  }

  function prepare(): void {
    const moment = momentOf(store.getState());
    if (isWaiting() && moment === drawn.current.moment) return;
    discard();
    const params = paramsOf();
    root?.dispatch(CommonActions.preload(name, params));
    drawn.current = { key: waitingKey(), moment, params };
  }

  const leave = useEffectEvent(() => isWaiting() && discard());
  useEffect(() => () => void leave(), []);

  return {
    onPressIn: prepare,
    onPress: () => {
      prepare();
      root?.dispatch(CommonActions.navigate(name, drawn.current.params));
    },
  };
}

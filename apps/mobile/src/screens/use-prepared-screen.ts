import {
  CommonActions,
  NavigationContainerRefContext,
  type NavigationState,
  type Route,
} from "@react-navigation/native";
import { use, useRef } from "react";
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
  const drawn = useRef<{ key?: string; moment?: string }>({});

  const stack = (): StackState | undefined => root?.getRootState();
  const findRoute = (): Route<string> | undefined =>
    stack()?.preloadedRoutes?.find((route) => route.name === name);

  function prepare(): void {
    const [state, found, moment] = [stack(), findRoute(), momentOf(store.getState())];
    if (state && found) {
      if (found.key === drawn.current.key && moment === drawn.current.moment) return;
      const preloadedRoutes = state.preloadedRoutes?.filter(({ key }) => key !== found.key);
      const without: StackState = { ...state, preloadedRoutes };
      root?.resetRoot(without);
    }
    root?.dispatch(CommonActions.preload(name, paramsOf()));
    drawn.current = { key: findRoute()?.key, moment };
  }

  return {
    onPressIn: prepare,
    onPress: () => {
      prepare();
      root?.dispatch(CommonActions.navigate(name, findRoute()?.params));
    },
  };
}

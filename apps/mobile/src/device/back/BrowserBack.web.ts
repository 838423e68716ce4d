import {
  NavigationContainerRefContext,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";
import { use, useEffect } from "react";
import { addBackLayer, syncHistory } from "./history.web";

/** Back leaves each pushed screen, and then each tab in the tabs' own history. */
function stepsIn(state: NavigationState | PartialState<NavigationState> | undefined): number {
  if (!state) return 0;
  const nested = state.routes.map((route) => stepsIn(route.state));
  return nested.reduce((sum, steps) => sum + steps, (state.history ?? state.routes).length - 1);
}

/** Gives the browser's Back to whatever screens the navigator has. To be mounted once it is ready. */
export function BrowserBack(): null {
  const navigator = use(NavigationContainerRefContext);
  useEffect(() => {
    if (!navigator) return undefined;
    const stopListening = navigator.addListener("state", syncHistory);
    const removeLayer = addBackLayer({
      steps: () => stepsIn(navigator.getRootState()),
      goBack: () => navigator.goBack(),
    });
    return () => {
      stopListening();
      removeLayer();
    };
  }, [navigator]);
  return null;
}

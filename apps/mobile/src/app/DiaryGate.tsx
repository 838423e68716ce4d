import { useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider } from "react-redux";
import { DiaryContext } from "../state/hooks";
import { CrashScreen } from "./failure/CrashScreen";
import { NewDiaryScreen } from "./failure/NewDiaryScreen";
import { OpenFailureScreen } from "./failure/OpenFailureScreen";
import { Navigation } from "./Navigation";
import { Notice } from "./Notice";
import { UndoBar } from "./UndoBar";
import { useLaunch } from "./use-launch";

interface Props {
  followsSetAside: boolean;
  onRelaunch(followsSetAside: boolean): void;
}

/** The app once its diary is open, or the reason why it is not. */
export function DiaryGate({ followsSetAside, onRelaunch }: Props): ReactNode {
  const state = useLaunch();
  // After a crash the app starts on the calendar, in case the reopened draft was the cause.
  const [hasCrashed, setHasCrashed] = useState(false);
  const [offersRestore, setOffersRestore] = useState(followsSetAside);
  if (state.phase === "opening") return null;
  if (state.phase === "failed") {
    return (
      <OpenFailureScreen
        reason={state.reason}
        onRetry={() => onRelaunch(false)}
        onSetAside={() => onRelaunch(true)}
      />
    );
  }

  const { diary, store, unfinished } = state.launch;
  return (
    <DiaryContext value={diary}>
      <Provider store={store}>
        <ErrorBoundary
          onError={() => setHasCrashed(true)}
          fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={resetErrorBoundary} />}
        >
          {offersRestore ? (
            <NewDiaryScreen onDone={() => setOffersRestore(false)} />
          ) : (
            <Navigation unfinished={hasCrashed ? [] : unfinished} />
          )}
        </ErrorBoundary>
        <UndoBar />
        <Notice />
      </Provider>
    </DiaryContext>
  );
}

import { useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider } from "react-redux";
import { DiaryContext } from "../state/hooks";
import { FailureScreen } from "./failure/FailureScreen";
import { Navigation } from "./Navigation";
import { Notice } from "./Notice";
import { useLaunch } from "./use-launch";

/** The app once its diary is open, or the reason why it is not. */
export function DiaryGate({ onRelaunch }: { onRelaunch(): void }): ReactNode {
  const state = useLaunch();
  // After a crash the app starts on the calendar, in case the reopened draft was the cause.
  const [hasCrashed, setHasCrashed] = useState(false);
  if (state.phase === "opening") return null;
  if (state.phase === "failed") return <FailureScreen reason={state.reason} onRetry={onRelaunch} />;

  const { diary, store, draftId } = state.launch;
  return (
    <DiaryContext value={diary}>
      <Provider store={store}>
        <ErrorBoundary
          onError={() => setHasCrashed(true)}
          fallbackRender={({ resetErrorBoundary }) => (
            <FailureScreen reason="crash" onRetry={resetErrorBoundary} />
          )}
        >
          <Navigation draftId={hasCrashed ? null : draftId} />
        </ErrorBoundary>
        <Notice />
      </Provider>
    </DiaryContext>
  );
}

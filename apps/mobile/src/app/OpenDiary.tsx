import { useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider } from "react-redux";
import { noteFailure } from "../device/failures/failure-log";
import { DiaryContext } from "../state/hooks";
import { CrashScreen } from "./failure/CrashScreen";
import { RepairedScreen } from "./failure/RepairedScreen";
import type { Launch } from "./launch";
import { Navigation } from "./Navigation";
import { Notice } from "./Notice";

export function OpenDiary({ launch: { diary, store, unfinished } }: { launch: Launch }): ReactNode {
  // After a crash the app starts on the calendar, in case the reopened draft was the cause.
  const [hasCrashed, setHasCrashed] = useState(false);
  const [unreadReport, setUnreadReport] = useState(diary.repair);
  return (
    <DiaryContext value={diary}>
      <Provider store={store}>
        <ErrorBoundary
          onError={(error) => {
            noteFailure("drawing", error);
            setHasCrashed(true);
          }}
          fallbackRender={({ resetErrorBoundary }) => <CrashScreen onRetry={resetErrorBoundary} />}
        >
          {unreadReport ? (
            <RepairedScreen report={unreadReport} onDone={() => setUnreadReport(null)} />
          ) : (
            <Navigation unfinished={hasCrashed ? [] : unfinished} />
          )}
        </ErrorBoundary>
        <Notice />
      </Provider>
    </DiaryContext>
  );
}

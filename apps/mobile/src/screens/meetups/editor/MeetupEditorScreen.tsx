import type { ReactNode } from "react";
import type { ScreenProps } from "../../../app/routes";
import { EmptyNote } from "../../../components/EmptyNote";
import { BackButton, Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { commonText } from "../../../text/common";
import { editorText, meetupText } from "../../../text/meetups";
import { MeetupForm } from "./MeetupForm";
import { useEditorStart } from "./use-editor-start";

export function MeetupEditorScreen({ route }: ScreenProps<"MeetupEditor">): ReactNode {
  const { meetupId, newOn, focus } = route.params;
  const start = useEditorStart(meetupId, newOn);
  if (typeof start === "object")
    return <MeetupForm start={start} isMemoWanted={focus === "memo"} />;
  return (
    <Screen
      header={
        <Header
          title={editorText.editTitle}
          leading={start === "loading" ? null : <BackButton />}
        />
      }
    >
      {start !== "loading" && (
        <EmptyNote message={start === "gone" ? meetupText.gone : commonText.readFailed} />
      )}
    </Screen>
  );
}

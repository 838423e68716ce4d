import type { ReactNode } from "react";
import { EmptyNote } from "../../../components/EmptyNote";
import { BackButton, Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { useText } from "../../../text/catalogue";
import type { ScreenProps } from "../../routes";
import { MeetupForm } from "./MeetupForm";
import { useEditorStart } from "./use-editor-start";

export function MeetupEditorScreen({ route }: ScreenProps<"MeetupEditor">): ReactNode {
  const text = useText();
  const { meetupId, newOn, focus } = route.params;
  const start = useEditorStart(meetupId, newOn);
  if (typeof start === "object")
    return <MeetupForm start={start} isMemoWanted={focus === "memo"} />;
  return (
    <Screen
      header={
        <Header
          title={text.editor.editTitle}
          leading={start === "loading" ? null : <BackButton />}
        />
      }
    >
      {start !== "loading" && (
        <EmptyNote message={start === "gone" ? text.notices.meetupGone : text.notices.readFailed} />
      )}
    </Screen>
  );
}

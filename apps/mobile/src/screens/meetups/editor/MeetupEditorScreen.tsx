import type { ReactNode } from "react";
import { EmptyNote } from "../../../components/EmptyNote";
import { NotReady } from "../../../components/NotReady";
import { useText } from "../../../text/catalogue";
import type { ScreenProps } from "../../routes";
import { MeetupForm } from "./MeetupForm";
import { useEditorStart } from "./use-editor-start";

export function MeetupEditorScreen({ route }: ScreenProps<"MeetupEditor">): ReactNode {
  const text = useText();
  const start = useEditorStart(route.params);
  const { focus, preset } = route.params;
  if (typeof start === "object")
    return <MeetupForm start={start} focus={focus} offersHabits={start.isNew && !preset} />;
  return (
    <NotReady title={text.editor.editTitle}>
      {start === "gone" && <EmptyNote message={text.notices.meetupGone} />}
    </NotReady>
  );
}

import type { ReactNode } from "react";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { NotReady } from "../../../components/screen/NotReady";
import { useEditedMeetupQuery } from "../../../state/queries/meetups";
import { usePurposesQuery } from "../../../state/queries/purposes";
import { useSuggestionsQuery } from "../../../state/queries/suggestions";
import { useText } from "../../../text/catalogue";
import type { ScreenProps } from "../../routes";
import { MeetupForm } from "./MeetupForm";
import { useEditorStart } from "./use-editor-start";

export function MeetupEditorScreen({ route }: ScreenProps<"MeetupEditor">): ReactNode {
  const text = useText();
  // Reads are answered in turn, so with the meetup last, its form is drawn once, and whole.
  const { data: suggested } = useSuggestionsQuery();
  const { data: purposes } = usePurposesQuery();
  const { data: edited } = useEditedMeetupQuery(route.params.meetupId);
  const start = useEditorStart(route.params, edited);
  const { focus, preset } = route.params;
  if (typeof start === "object") {
    return (
      <MeetupForm
        start={start}
        edited={edited}
        suggested={suggested}
        purposes={purposes}
        focus={focus}
        offersHabits={!start.opened?.stored && !preset}
      />
    );
  }
  return (
    <NotReady title={text.editor.editTitle}>
      {start === "gone" && <EmptyNote message={text.notices.meetupGone} />}
    </NotReady>
  );
}

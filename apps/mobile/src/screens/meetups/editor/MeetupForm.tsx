import type { EditedMeetup, Purpose, Suggestions } from "@meetup/model";
import type { ReactNode } from "react";
import { FormScreen } from "../../../components/form/FormScreen";
import { useText } from "../../../text/catalogue";
import type { StackRoutes } from "../../routes";
import { PhotoBar } from "../photos/PhotoBar";
import { usePhotoWait } from "../photos/use-photo-wait";
import { useRecoveredPick } from "../photos/use-recovered-pick";
import { ChosenBar } from "./ChosenBar";
import { MeetupFields } from "./MeetupFields";
import type { EditorStart } from "./use-editor-start";
import { useMeetupForm } from "./use-meetup-form";

interface Props extends Pick<StackRoutes["MeetupEditor"], "focus"> {
  start: EditorStart;
  edited: EditedMeetup | undefined;
  suggested: Suggestions | undefined;
  purposes: readonly Purpose[] | undefined;
  offersHabits: boolean;
}

/** The fields wait for their reads and arrive together, so none is pushed down by those above it. */
export function MeetupForm(props: Props): ReactNode {
  const { start, edited, suggested, purposes, focus, offersHabits } = props;
  const text = useText();
  const [form, tray] = useMeetupForm(start, edited);
  const { draft, problems, refusals, isGone, change, validate, submit } = form;
  const isNew = !start.opened?.stored;
  const title = isNew ? text.editor.newTitle : text.editor.editTitle;
  const { isWaiting, afterPhotos } = usePhotoWait(tray);
  useRecoveredPick(tray, start.unfinished?.form.awaitsPhotos === true);

  return (
    <FormScreen
      title={title}
      refusals={refusals}
      isGone={isGone}
      onSave={() => validate() && afterPhotos(submit)}
      banner={
        <>
          <PhotoBar tray={tray} isSaveWaiting={isWaiting} />
          {suggested && <ChosenBar friends={suggested.friends} chosenIds={draft.friendIds} />}
        </>
      }
      opensAtEnd={focus === "photos"}
    >
      {suggested && purposes && (
        <MeetupFields
          draft={draft}
          problems={problems}
          change={change}
          suggested={suggested}
          purposes={purposes}
          offersHabits={offersHabits}
          tray={tray}
          isNew={isNew}
          focus={focus}
        />
      )}
    </FormScreen>
  );
}

import { TEXT_LIMITS } from "@meetup/model";
import type { ReactNode } from "react";
import { FormScreen } from "../../../components/form/FormScreen";
import { TextField } from "../../../components/TextField";
import { useText } from "../../../text/catalogue";
import { problemMessage } from "../../../text/wording";
import { PhotoBar } from "../photos/PhotoBar";
import { PhotosField } from "../photos/PhotosField";
import { usePhotoWait } from "../photos/use-photo-wait";
import { useRecoveredPick } from "../photos/use-recovered-pick";
import { FriendsField } from "./FriendsField";
import { PlaceField } from "./PlaceField";
import { PurposeField } from "./PurposeField";
import type { EditorStart } from "./use-editor-start";
import { useMeetupForm } from "./use-meetup-form";
import { WhenFields } from "./WhenFields";

interface Props {
  start: EditorStart;
  isMemoWanted: boolean;
}

/** Each field gets only its own part of the draft, so a keystroke redraws only that field. */
export function MeetupForm({ start, isMemoWanted }: Props): ReactNode {
  const text = useText();
  const [{ draft, problems, refusals, change, validate, submit }, tray] = useMeetupForm(start);
  const title = start.isNew ? text.editor.newTitle : text.editor.editTitle;
  const { isWaiting, afterPhotos } = usePhotoWait(tray);
  useRecoveredPick(tray, start.draft.awaitsPhotos === true);

  return (
    <FormScreen
      title={title}
      refusals={refusals}
      onSave={() => validate() && afterPhotos(submit)}
      banner={<PhotoBar tray={tray} isSaveWaiting={isWaiting} />}
    >
      <FriendsField
        chosenIds={draft.friendIds}
        isMissing={problems.friendIds !== undefined}
        change={change}
      />
      <PurposeField chosenId={draft.purposeId} problem={problems.purposeId} change={change} />
      <WhenFields
        date={draft.date}
        time={draft.time}
        dateProblem={problems.date}
        timeProblem={problems.time}
        change={change}
      />
      <PlaceField place={draft.place} problem={problems.place} change={change} />
      <PhotosField tray={tray} newMeetupDate={start.isNew ? draft.date : null} change={change} />
      <TextField
        // A reminder can be tapped while this editor is open, and only a new input takes focus.
        key={String(isMemoWanted)}
        label={text.editor.memo}
        value={draft.memo}
        limit={TEXT_LIMITS.memo}
        error={problemMessage(text.problems.memo, problems.memo)}
        onChangeText={(memo) => change({ memo })}
        autoFocus={isMemoWanted}
        multiline
      />
    </FormScreen>
  );
}

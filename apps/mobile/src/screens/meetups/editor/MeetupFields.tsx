import type { PhotoTray } from "@meetup/diary";
import { TEXT_LIMITS, type MeetupDraft, type Purpose, type Suggestions } from "@meetup/model";
import type { ReactNode } from "react";
import { TextField } from "../../../components/form/TextField";
import type { Form } from "../../../components/form/use-form";
import { useText } from "../../../text/catalogue";
import { problemMessage } from "../../../text/wording";
import type { StackRoutes } from "../../routes";
import { PhotosField } from "../photos/PhotosField";
import { FriendsField } from "./FriendsField";
import { HabitsField } from "./HabitsField";
import { PlaceField } from "./PlaceField";
import { PurposeField } from "./PurposeField";
import { WhenFields } from "./WhenFields";

interface Props extends Pick<Form<MeetupDraft>, "draft" | "problems" | "change"> {
  suggested: Suggestions;
  purposes: readonly Purpose[];
  offersHabits: boolean;
  tray: PhotoTray;
  isNew: boolean;
  focus: StackRoutes["MeetupEditor"]["focus"];
}

/** Each field gets only its own part of the draft, so a keystroke redraws only that field. */
export function MeetupFields(props: Props): ReactNode {
  const { draft, problems, change, suggested, purposes, offersHabits, tray, isNew, focus } = props;
  const isMemoWanted = focus === "memo";
  const text = useText();
  return (
    <>
      {offersHabits && suggested.habits.length > 0 && (
        <HabitsField
          habits={suggested.habits}
          purposes={purposes}
          friendIds={draft.friendIds}
          purposeId={draft.purposeId}
          place={draft.place}
          change={change}
        />
      )}
      <FriendsField
        friends={suggested.friends}
        chosenIds={draft.friendIds}
        isMissing={problems.friendIds !== undefined}
        change={change}
      />
      <PurposeField
        purposes={purposes}
        chosenId={draft.purposeId}
        problem={problems.purposeId}
        change={change}
      />
      <WhenFields
        date={draft.date}
        time={draft.time}
        dateProblem={problems.date}
        timeProblem={problems.time}
        isWanted={focus === "date"}
        change={change}
      />
      <PlaceField place={draft.place} problem={problems.place} change={change} />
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
      <PhotosField
        tray={tray}
        newMeetupDate={isNew ? draft.date : null}
        isWanted={focus === "photos"}
        error={problems.photos && text.problems.photos.tooMany}
        change={change}
      />
    </>
  );
}

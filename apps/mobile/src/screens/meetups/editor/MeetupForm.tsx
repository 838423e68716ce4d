import { TEXT_LIMITS } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { EditorHeader } from "../../../components/EditorHeader";
import { Page } from "../../../components/Page";
import { Screen } from "../../../components/Screen";
import { TextField } from "../../../components/TextField";
import { useLeaveGuard } from "../../../components/use-leave-guard";
import { useText } from "../../../text/catalogue";
import { problemMessage } from "../../../text/wording";
import { PhotosField } from "../photos/PhotosField";
import { usePhotoWait } from "../photos/use-photo-wait";
import { useRecoveredPick } from "../photos/use-recovered-pick";
import { WaitingBar } from "../photos/WaitingBar";
import { FriendsField } from "./FriendsField";
import { PlaceField } from "./PlaceField";
import { PurposeField } from "./PurposeField";
import type { EditorStart } from "./use-editor-start";
import { useFieldScroll } from "./use-field-scroll";
import { useMeetupForm } from "./use-meetup-form";
import { WhenFields } from "./WhenFields";

interface Props {
  start: EditorStart;
  isMemoWanted: boolean;
}

/** Each field gets only its own part of the draft, so a keystroke redraws only that field. */
export function MeetupForm({ start, isMemoWanted }: Props): ReactNode {
  const text = useText();
  const { draft, problems, isChanged, change, tray, check, save, discard } = useMeetupForm(start);
  const { finish } = useLeaveGuard(isChanged, discard);
  const { page, anchor, showFirst } = useFieldScroll();
  const title = start.isNew ? text.editor.newTitle : text.editor.editTitle;
  const { isWaiting, afterPhotos } = usePhotoWait(tray);
  useRecoveredPick(tray);

  function askToSave(): void {
    if (check(showFirst)) afterPhotos(() => void finish(() => save(showFirst)));
  }

  return (
    <Screen header={<EditorHeader title={title} onSave={askToSave} />}>
      {isWaiting && <WaitingBar />}
      <Page ref={page}>
        <View ref={anchor("friendIds")}>
          <FriendsField
            chosenIds={draft.friendIds}
            isMissing={problems.friendIds !== undefined}
            change={change}
          />
        </View>
        <View ref={anchor("purposeId")}>
          <PurposeField chosenId={draft.purposeId} problem={problems.purposeId} change={change} />
        </View>
        <View ref={anchor("date", "time")}>
          <WhenFields
            date={draft.date}
            time={draft.time}
            dateProblem={problems.date}
            timeProblem={problems.time}
            change={change}
          />
        </View>
        <View ref={anchor("place")}>
          <PlaceField place={draft.place} problem={problems.place} change={change} />
        </View>
        <View ref={anchor("photos")}>
          <PhotosField
            tray={tray}
            newMeetupDate={start.isNew ? draft.date : null}
            change={change}
          />
        </View>
        <View ref={anchor("memo")}>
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
        </View>
      </Page>
    </Screen>
  );
}

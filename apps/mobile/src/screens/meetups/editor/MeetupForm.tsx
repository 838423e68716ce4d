import type { Purpose, Suggestions } from "@meetup/model";
import type { ReactNode } from "react";
import { FormScreen } from "../../../components/form/FormScreen";
import { useText } from "../../../text/catalogue";
import type { StackRoutes } from "../../routes";
import { PhotoBar } from "../photos/PhotoBar";
import { usePhotoWait } from "../photos/use-photo-wait";
import { useRecoveredPick } from "../photos/use-recovered-pick";
import { MeetupFields } from "./MeetupFields";
import type { EditorStart } from "./use-editor-start";
import { useMeetupForm } from "./use-meetup-form";

interface Props extends Pick<StackRoutes["MeetupEditor"], "focus"> {
  start: EditorStart;
  suggested: Suggestions | undefined;
  purposes: readonly Purpose[] | undefined;
  offersHabits: boolean;
}

/** The fields wait for their reads and arrive together, so none is pushed down by those above it. */
export function MeetupForm({ start, suggested, purposes, focus, offersHabits }: Props): ReactNode {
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
          isNew={start.isNew}
          focus={focus}
        />
      )}
    </FormScreen>
  );
}

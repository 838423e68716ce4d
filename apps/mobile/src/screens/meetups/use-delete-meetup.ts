import type { MeetupSummary } from "@meetup/model";
import { confirm } from "../../device/dialogs/confirm";
import { useAppDispatch } from "../../state/hooks";
import { deleteMeetup } from "../../state/queries/meetups";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { meetupTitle, type Titled } from "../../text/wording";

/** Asks first. Resolves to whether the meetup was deleted. */
export function useDeleteMeetup(): (
  meetup: Titled & Pick<MeetupSummary, "id" | "startAt">,
) => Promise<boolean> {
  const text = useText();
  const formats = useFormats();
  const dispatch = useAppDispatch();
  return async (meetup) => {
    const question = text.meetups.deleteQuestion(
      meetupTitle(text, meetup),
      formats.fullDate(meetup.startAt),
    );
    return (await confirm(question)) && dispatch(deleteMeetup(meetup.id));
  };
}

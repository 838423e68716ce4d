import type { PhotoTray } from "@meetup/diary";
import { dateKeyOf, PHOTO_LIMIT, timeOfDayOf } from "@meetup/model";
import { useSyncExternalStore, type ReactNode } from "react";
import { Announcement } from "../../../components/Announcement";
import { Field } from "../../../components/Field";
import { openSystemSettings } from "../../../device/system-settings";
import { commonText } from "../../../text/common";
import { useFormats } from "../../../text/formats";
import { photoProblemTexts, photoText } from "../../../text/photos";
import type { Change } from "../editor/use-meetup-form";
import { Banner } from "./Banner";
import { PhotoGrid } from "./PhotoGrid";
import { useAddPhotos } from "./use-add-photos";

interface Props {
  tray: PhotoTray;
  /** Null for a saved meetup, which is never offered its first photo's date. */
  newMeetupDate: string | null;
  change: Change;
}

export function PhotosField({ tray, newMeetupDate, change }: Props): ReactNode {
  const { tiles, isPicking, problems } = useSyncExternalStore(tray.subscribe, tray.state);
  const { isDenied, addPhotos } = useAddPhotos(tray);
  const { fieldDate, time } = useFormats();
  const takenAt = tiles[0]?.takenAt ?? null;
  const isOffered =
    takenAt !== null && newMeetupDate !== null && dateKeyOf(takenAt) !== newMeetupDate;

  return (
    <Field label={photoText.field} aside={commonText.counter(tiles.length, PHOTO_LIMIT)}>
      {/* Where the finger just was: below the grid it could be off the screen. */}
      {isDenied && (
        <Banner
          message={photoText.denied}
          action={photoText.openSettings}
          onPress={openSystemSettings}
        />
      )}
      <PhotoGrid tray={tray} tiles={tiles} isPicking={isPicking} onAdd={addPhotos} />
      {photoProblemTexts(problems).map((message) => (
        <Announcement key={message} message={message} />
      ))}
      {isOffered && (
        <Banner
          message={photoText.takenOn(fieldDate(takenAt), time(takenAt))}
          action={photoText.takeDate}
          onPress={() => change({ date: dateKeyOf(takenAt), time: timeOfDayOf(takenAt) })}
        />
      )}
    </Field>
  );
}

import type { PhotoTray } from "@meetup/diary";
import { dateKeyOf, PHOTO_LIMIT, timeOfDayOf } from "@meetup/model";
import { useSyncExternalStore, type ReactNode } from "react";
import { Banner } from "../../../components/controls/Banner";
import { Field } from "../../../components/form/Field";
import { openSystemSettings } from "../../../device/settings/system-settings";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import type { Change } from "../editor/use-meetup-form";
import { PhotoGrid } from "./PhotoGrid";
import { useAddPhotos } from "./use-add-photos";

interface Props {
  tray: PhotoTray;
  /** Null for a saved meetup, which is never offered its first photo's date. */
  newMeetupDate: string | null;
  isWanted: boolean;
  error: string | undefined;
  change: Change;
}

export function PhotosField({ tray, newMeetupDate, isWanted, error, change }: Props): ReactNode {
  const text = useText();
  const { tiles, isPicking } = useSyncExternalStore(tray.subscribe, tray.state);
  const { isDenied, addPhotos } = useAddPhotos(tray, isWanted);
  const { fieldDate, time } = useFormats();
  const takenAt = tiles[0]?.takenAt ?? null;
  const isOffered =
    takenAt !== null && newMeetupDate !== null && dateKeyOf(takenAt) !== newMeetupDate;

  return (
    <Field
      label={text.photos.field}
      error={error}
      aside={text.common.counter(tiles.length, PHOTO_LIMIT)}
    >
      {/* Where the finger just was: below the grid it could be off the screen. */}
      {isDenied && (
        <Banner
          message={text.photos.denied}
          action={text.common.openSettings}
          onPress={openSystemSettings}
        />
      )}
      <PhotoGrid tray={tray} tiles={tiles} isPicking={isPicking} onAdd={addPhotos} />
      {isOffered && (
        <Banner
          message={text.photos.takenOn(fieldDate(takenAt), time(takenAt))}
          action={text.photos.takeDate}
          onPress={() => change({ date: dateKeyOf(takenAt), time: timeOfDayOf(takenAt) })}
        />
      )}
    </Field>
  );
}

import type { RawContents } from "@meetup/backup";
import {
  faultOf,
  salvage,
  type DatabaseImage,
  type Losses,
  type MeetupBatch,
  type Salvage,
} from "@meetup/storage";
import type { Context } from "../context.ts";
import { withDatabaseFiles } from "./database-files.ts";
import { sizeOf } from "./photo-size.ts";

interface Reading {
  contents: RawContents;
  losses?: Losses;
}

const SQUARE = { width: 1, height: 1 };

async function measurePhotos(context: Context, batch: MeetupBatch): Promise<MeetupBatch> {
  for (const photo of batch.photos.filter(({ width }) => width === undefined)) {
    const bytes = await context.photoFiles.read(`${photo.fileUri}`).catch(context.noting("photos"));
    Object.assign(photo, (bytes && sizeOf(bytes)) ?? SQUARE);
  }
  return batch;
}

/** Photos whose records are lost get their size from their files. */
export async function salvageWithPhotos(context: Context, image: DatabaseImage): Promise<Salvage> {
  const fileUris = (await context.photoFiles.list()).map((file) => file.fileUri);
  const found = await salvage(image, fileUris, context.timestamp());
  return {
    ...found,
    readMeetups: (take) => found.readMeetups((batch) => measurePhotos(context, batch).then(take)),
  };
}

async function salvageAtOnce(context: Context, image: DatabaseImage): Promise<Reading> {
  const { withoutMeetups, readMeetups } = await salvageWithPhotos(context, image);
  const all: MeetupBatch = { meetups: [], meetupFriends: [], photos: [] };
  const losses = await readMeetups(async (batch) => {
    let kind: keyof MeetupBatch;
    for (kind in all) all[kind].push(...batch[kind]);
  });
  return { contents: { ...withoutMeetups, ...all }, losses };
}

/** The whole diary, or as much of it as a damaged file still holds. */
export async function readOrSalvage(context: Context): Promise<Reading> {
  const { repository, databaseFiles, noting } = context;
  try {
    await repository.checkIntegrity();
    return { contents: await repository.contents.read() };
  } catch (error) {
    if (faultOf(error) !== "damaged") throw error;
    noting("backup")(error);
    return repository.whileIdle(() =>
      withDatabaseFiles(databaseFiles.open, (image) => salvageAtOnce(context, image)),
    );
  }
}

import { randomUUID } from "node:crypto";
import { OTHER_PURPOSE_ID } from "@meetup/model";
import { database } from "../doubles";
import { launchApp, restartApp } from "./app";

const STAMP = "2027-01-01T00:00:00.000Z";

/**
 * Launches on a diary of these meetups, each a time and the names of its friends. The nth friend to
 * be named has the nth colour and face.
 */
export async function launchWithMeetups(meetups: [startAt: string, ...names: string[]][]) {
  await launchApp();
  const ids = new Map(meetups.flatMap(([, ...names]) => names.map((name) => [name, randomUUID()])));
  [...ids].forEach(([name, id], index) =>
    database.query(
      `INSERT INTO friends (id, name, foldedName, colorIndex, faceIndex, createdAt, updatedAt)
       VALUES (?1, ?2, lower(?2), ${index}, ${index}, ?3, ?3)`,
      id,
      name,
      STAMP,
    ),
  );
  for (const [startAt, ...names] of meetups) {
    const id = randomUUID();
    database.query(
      `INSERT INTO meetups (id, startAt, purposeId, createdAt, updatedAt, place, foldedPlace, memo, foldedMemo)
       VALUES (?1, ?2, ?3, ?4, ?4, '', '', '', '')`,
      id,
      startAt,
      OTHER_PURPOSE_ID,
      STAMP,
    );
    for (const name of names)
      database.query(
        "INSERT INTO meetupFriends (meetupId, friendId, startAt) VALUES (?, ?, ?)",
        id,
        ids.get(name),
        startAt,
      );
  }
  await restartApp();
}

import { remember } from "@meetup/model";
import { forEachPage, type CellPage } from "./cells.ts";
import type { Pages } from "./pages.ts";
import { meetupTraces, photoTraces, rebuildMeetups, mergeTraces } from "./rebuild.ts";
import { createFinder, type Found } from "./shapes.ts";

const ROW_TABLES = ["profile", "photos", "drafts", "milestones"] as const;
const KEY_TABLES = ["friends", "friendMerges", "purposes", "origins"] as const;
type SmallTable = (typeof ROW_TABLES | typeof KEY_TABLES)[number];

/** All that a damaged file holds but the rows of its meetups, which may not fit in memory. */
export interface Survey {
  rowsOf(table: SmallTable): Found[];
  /** Whether every row of the table was found. */
  isComplete(table: (typeof KEY_TABLES)[number]): boolean;
  /** Of the meetups that have a row, and of those rebuilt. */
  meetupIds: Set<string>;
  /** Meetups whose row is lost. Some have lost their id too. */
  rebuiltMeetups: Found[];
  /** The ids of each meetup's friends, once for each copy of the link. */
  links: Map<string, string[]>;
  /** The purpose of each meetup, once for each copy. */
  purposeIds: string[];
}

interface TablePage extends Omit<CellPage, "cells"> {
  rows: Found[];
}

/** Damage can give any cell the shape of a friend or a purpose, but hardly one end of an id too. */
const isBelievable = ({ id }: Found): boolean =>
  id === undefined || (`${id}`.length === 36 && /^[\da-f]{8}-|-[\da-f]{12}$/.test(`${id}`));

function formOneTree(pages: readonly TablePage[]): boolean {
  const numbers = new Set(pages.map(({ number }) => number));
  const children = pages.flatMap((page) => page.children);
  return (
    pages.every(({ isComplete }) => isComplete) &&
    children.length === pages.length - 1 &&
    children.every((child) => numbers.has(child))
  );
}

export async function surveyPages(pages: Pages, fileUris: readonly string[]): Promise<Survey> {
  const tables: Partial<Record<SmallTable, TablePage[]>> = {};
  const rowsIn = (table: SmallTable): Found[] => tables[table]?.flatMap(({ rows }) => rows) ?? [];
  function keep(table: SmallTable, rows: Found[], { cells, ...page }: CellPage): void {
    const isComplete = page.isComplete && rows.length === cells.length;
    if (rows.length > 0) (tables[table] ??= []).push({ ...page, rows, isComplete });
  }
  // One string for an id, however often it is read.
  const shared = remember((id: string) => id);

  const meetupIds = new Set<string>();
  const meetupRowids = new Set<unknown>();
  const purposeIds: string[] = [];
  await forEachPage(pages, "rows", (page) => {
    const find = createFinder(page.cells);
    for (const table of ROW_TABLES) keep(table, find(table), page);
    for (const { id, rowid, purposeId } of find("meetups")) {
      if (!id) continue;
      meetupIds.add(`${id}`);
      meetupRowids.add(rowid);
      purposeIds.push(shared(`${purposeId}`));
    }
  });

  const files = new Set(fileUris);
  const photoRowids = new Set(rowsIn("photos").map(({ rowid }) => rowid));
  const ofLostMeetups: Found[] = [];
  const ofLostPhotos: Found[] = [];
  const links = new Map<string, string[]>();
  await forEachPage(pages, "keys", (page) => {
    const find = createFinder(page.cells);
    for (const table of KEY_TABLES) keep(table, find(table).filter(isBelievable), page);
    ofLostMeetups.push(...meetupTraces(find).filter(({ rowid }) => !meetupRowids.has(rowid)));
    ofLostPhotos.push(...photoTraces(find, files).filter(({ rowid }) => !photoRowids.has(rowid)));
    for (const { purposeId } of find("meetupsByPurpose")) purposeIds.push(shared(`${purposeId}`));
    for (const link of [...find("meetupFriends"), ...find("meetupFriendsByFriend")]) {
      const meetupId = `${link.meetupId}`;
      links.set(meetupId, (links.get(meetupId) ?? []).concat(shared(`${link.friendId}`)));
    }
  });

  // An entry whose rowid is damaged is the trace of a meetup that is not lost.
  const rebuiltMeetups = rebuildMeetups(ofLostMeetups).filter(({ id }) => !meetupIds.has(`${id}`));
  for (const { id } of rebuiltMeetups) if (id) meetupIds.add(`${id}`);
  return {
    rowsOf: (table) => rowsIn(table).concat(table === "photos" ? mergeTraces(ofLostPhotos) : []),
    isComplete: (table) => formOneTree(tables[table] ?? []),
    meetupIds,
    rebuiltMeetups,
    links,
    purposeIds,
  };
}

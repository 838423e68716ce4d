import type { Catalogue } from "../en";
import { album } from "./album";
import { backup } from "./backup";
import { book } from "./book";
import { calendar } from "./calendar";
import { common } from "./common";
import { editor } from "./editor";
import { erase } from "./erase";
import { failure } from "./failure";
import { flaws } from "./flaws";
import { friendPage } from "./friend-page";
import { friends } from "./friends";
import { importing } from "./importing";
import { keepsake } from "./keepsake";
import { list } from "./list";
import { meetups } from "./meetups";
import { merge } from "./merge";
import { notices } from "./notices";
import { permissions } from "./permissions";
import { photos } from "./photos";
import { problems } from "./problems";
import { purposes } from "./purposes";
import { reminders } from "./reminders";
import { repair } from "./repair";
import { review } from "./review";
import { rhythm } from "./rhythm";
import { selecting } from "./selecting";
import { setAside } from "./set-aside";
import { settings } from "./settings";
import { stats } from "./stats";
import system from "./system.json";
import { undo } from "./undo";
import { writing } from "./writing";
import { year } from "./year";

export const ko: Catalogue = {
  album,
  backup,
  book,
  calendar,
  common,
  editor,
  erase,
  failure,
  flaws,
  friendPage,
  friends,
  importing,
  keepsake,
  list,
  meetups,
  merge,
  notices,
  permissions,
  photos,
  problems,
  purposes,
  reminders,
  review,
  repair,
  rhythm,
  selecting,
  setAside,
  settings,
  stats,
  system,
  undo,
  writing,
  year,
};

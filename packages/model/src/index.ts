// Named one by one, so that the app evaluates a module only when it first uses it.

export type { Album, AlbumPhoto, YearScope } from "./album.ts";
export { birthdayIn, birthdaysOfMonth, type BirthdayFriend, type Birthdays } from "./birthday.ts";
export { castLedBy, castOf, type CastMember } from "./calendar/cast.ts";
export {
  countPhotos,
  isDimmed,
  lastStart,
  metDays,
  shownFaces,
  type MetDay,
  type MetDays,
} from "./calendar/met-days.ts";
export {
  columnDates,
  FIRST_MONTH,
  GRID_COLUMNS,
  GRID_ROWS,
  isDiaryMonth,
  LAST_MONTH,
  monthAt,
  monthGrid,
  monthNumber,
  monthsIn,
  type GridDay,
} from "./calendar/month-grid.ts";
export {
  daysOfYear,
  monthsOfYear,
  reviewYear,
  type YearDay,
  type YearReview,
} from "./calendar/year.ts";
export { firstKeepsakeYear, KEEPSAKE_PHOTOS, keepsakeOf, type Keepsake } from "./keepsake.ts";
export { packBubbles, type Bubble } from "./bubbles.ts";
export type {
  DiaryContents,
  DiaryHere,
  ImportWrite,
  KnownMeetup,
  RestorePlan,
  Revision,
} from "./contents.ts";
export { isFarTooLong } from "./far-too-long.ts";
export { plainDigits } from "./digits.ts";
export {
  BUILT_IN_PURPOSES,
  DEFAULT_PREFERENCES,
  OTHER_PURPOSE_ID,
  PROFILE_ID,
} from "./first-launch.ts";
export {
  changeStoredFriend,
  CHARACTER_FIELDS,
  checkCharacter,
  draftOfFriend,
  friendDraftSchema,
  type CharacterDraft,
  type FriendDraft,
} from "./forms/character-form.ts";
export {
  bulkChangeSchema,
  checkBulkChange,
  type BulkChange,
  type BulkDraft,
  type SelectionContents,
} from "./forms/bulk-change.ts";
export type { Checked, Problem, Problems } from "./forms/check.ts";
export {
  applyEdit,
  changedFields,
  isSameForm,
  openEdit,
  withChanges,
  type Edit,
  type StoredEdit,
} from "./forms/edit.ts";
export type { FieldRules } from "./forms/field-rules.ts";
export {
  blankMeetupDraft,
  draftOfMeetup,
  isHabitOf,
  presetOf,
  toggleHabit,
  type MeetupPreset,
} from "./forms/meetup-draft.ts";
export {
  applyMeetupEdit,
  changeStoredMeetup,
  MEETUP_FIELDS,
  type EditedMeetup,
} from "./forms/meetup-edit.ts";
export {
  checkMeetup,
  storedMeetupDraftSchema,
  type MeetupDraft,
  type StoredMeetupDraft,
  type ValidMeetup,
} from "./forms/meetup-form.ts";
export {
  checkMerge,
  joinNotes,
  MERGE_FIELDS,
  mergeSchema,
  type Merge,
} from "./forms/merge-form.ts";
export { KOREAN_AND, readNames, splitNames } from "./forms/name-list.ts";
export {
  checkPurpose,
  labelTwin,
  PURPOSE_FIELDS,
  type PurposeDraft,
} from "./forms/purpose-form.ts";
export { detailsFrom, hasAnyDetail, hasDetail } from "./friend-details.ts";
export {
  COMPANION_MEETUPS,
  type Companion,
  type FriendStory,
  type LastMemo,
  type NextPlan,
} from "./friend-story.ts";
export {
  findFriends,
  FRIEND_ORDERS,
  isArchived,
  orderFriends,
  type FriendOrder,
} from "./friend-list.ts";
export { greetingFor, recentSpan, type Activity, type Greeting } from "./greeting.ts";
export { groupBy } from "./group-by.ts";
export {
  cleanName,
  createAccentKeys,
  createNameMatcher,
  isSameName,
  nameKey,
  sortPastedNames,
  spellingKey,
  type SortedNames,
} from "./known/names.ts";
export { indexOrigins, recallAmong, saltOf, type OriginIndex } from "./known/origins.ts";
export { pairMeetups, type Likeness } from "./known/pairs.ts";
export { COLOR_COUNT, FACE_COUNT, PHOTO_LIMIT, REMINDER_DELAYS, TEXT_LIMITS } from "./limits.ts";
export { cursorAtMonth, MOST_UNFOLDED_PLANS, otherOrder, type Plans } from "./meetup-list.ts";
export { byName, compareKeys, compareNames } from "./names.ts";
export { createLookDealer, isSameLook, type TakenLook } from "./new-looks.ts";
export { isPassedPlan, PASSED_PLAN_DAYS, type SavedMeetup } from "./passed-plan.ts";
export { PHOTO_LONG_EDGE, wallTimeOfExif, withItemAt } from "./photo-intake.ts";
export { PHOTO_FOLDER, photoFileUri, type PhotoFormat } from "./photo-names.ts";
export { remember } from "./remember.ts";
export { fitted, shortened } from "./records/shorten.ts";
export { createQueue, type Queue } from "./queue.ts";
export { NEW_FRIEND, NEW_MEETUP } from "./records/blanks.ts";
export { diaryRecordsSchema, type DiaryRecords } from "./records/diary-records.ts";
export { timestampField } from "./records/fields.ts";
export {
  friendChangesSchema,
  friendMergeSchema,
  friendSchema,
  type Friend,
  type FriendChanges,
  type FriendMerge,
} from "./records/friend.ts";
export {
  meetupChangesSchema,
  meetupFriendSchema,
  meetupSchema,
  type Meetup,
  type MeetupFriend,
} from "./records/meetup.ts";
export { originSchema, type Origin } from "./records/origin.ts";
export { isNamedById, photoSchema, type Photo, type PhotoFile } from "./records/photo.ts";
export {
  preferenceChangesSchema,
  profileSchema,
  type Preferences,
  type Profile,
} from "./records/profile.ts";
export { purposeSchema, type Purpose } from "./records/purpose.ts";
export { hasFired, reminderTime, wantedReminders, type ReminderRecord } from "./reminders.ts";
export {
  overdueFriends,
  RHYTHM_DAYS,
  rhythmOf,
  roughAge,
  roughGap,
  type FriendHistory,
  type OverdueFriend,
  type RoughSpan,
} from "./rhythm.ts";
export { excerptAround, withMatchesInView } from "./search/context.ts";
export { foldText } from "./search/fold.ts";
export { markMatches } from "./search/marks.ts";
export { matchesSearch, searchable, searchPhrase } from "./search/search.ts";
export { searchTerms, searchWords, wordsToMark, type SearchTerm } from "./search/terms.ts";
export { WORD_EDGE } from "./search/word-edges.ts";
export {
  countByWeek,
  countByYear,
  rankTallies,
  type FriendTally,
  type MetFriend,
  type MonthCount,
  type PurposeCount,
  type Stats,
} from "./stats.ts";
export {
  monthBeside,
  monthsBetween,
  periodAt,
  periodSpan,
  STATS_PERIODS,
  type Period,
  type StatsPeriod,
} from "./stats-period.ts";
export {
  LATEST_MEETUPS,
  suggestionsFrom,
  type Habit,
  type LatestMeetup,
  type Suggestions,
} from "./suggestions.ts";
export {
  caseless,
  cleanLine,
  cleanMemo,
  countCharacters,
  firstLineOf,
  isLongerThan,
} from "./text.ts";
export { instantOf, wallTimeAt, type TimeZone } from "./time-zone.ts";
export type * from "./views.ts";
export {
  addDays,
  addMonths,
  dateKeyOf,
  dayOfMonth,
  daysBetween,
  FIRST_YEAR,
  fromUtcDate,
  isPlanned,
  LAST_YEAR,
  monthKeyOf,
  spanOfDays,
  spanOfMonths,
  timeOfDayOf,
  toUtcDate,
  yearOf,
  yearsFrom,
  type DateKey,
  type MonthKey,
  type WallSpan,
  type WallTime,
} from "./wall-time.ts";

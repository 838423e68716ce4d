import type { ImportKind, ImportProblem } from "@meetup/import";
import { PHOTO_LIMIT, TEXT_LIMITS } from "@meetup/model";
import type { Catalogue } from "../en";
import { figure, friendCount, listOf, marked, meetupCount, photoCount } from "./grammar";

const entries = (count: number): string => `항목 ${figure(count)}개`;
const events = (count: number): string => `일정 ${figure(count)}개`;

const SOURCES: Record<ImportKind, string> = {
  spreadsheet: "스프레드시트",
  daylio: "Daylio",
  calendar: "캘린더",
};
const SAVE_AS_CSV =
  "스프레드시트 앱에서 ‘다른 이름으로 저장’이나 ‘내보내기’를 누르고 CSV UTF-8을 선택해 주세요.";

const REFUSALS: Record<Exclude<ImportProblem["cause"], "strayQuote">, string> = {
  unknown:
    "날짜와 친구 열이 있는 CSV 파일, Daylio에서 내보낸 파일, 캘린더의 .ics 파일 중 하나를 선택해 주세요.",
  media:
    "사진, 동영상 또는 PDF 파일이에요. Daylio, 스프레드시트, 캘린더의 기록만 가져올 수 있어요.",
  empty: "파일에 항목이 없어요.",
  notUtf8: `UTF-8 텍스트가 아니에요. ${SAVE_AS_CSV}`,
  workbook: `Excel 같은 앱의 통합 문서예요. ${SAVE_AS_CSV}`,
  needsUnzipping: "여러 파일이 든 ZIP이에요. 압축을 푼 다음 가져올 표를 선택하세요.",
  damaged: "파일이 손상됐거나 잘렸거나 암호가 걸려 있어요. 다시 내보내 주세요.",
  unreadable: "파일을 읽지 못했어요. 이 기기에 복사한 뒤 다시 시도해 주세요.",
  tooLarge: "한 번에 가져올 수 있는 텍스트는 50MB까지예요. 더 작은 파일로 나눠 주세요.",
  tooManyEntries: "반복 일정을 하나씩 세면 항목이 10만 개를 넘어요. 더 작은 파일로 나눠 주세요.",
};

const DOUBTS = {
  call: "통화",
  errand: "할 일",
  cancelled: "취소됨",
  birthday: "생일",
  unsure: "만난 게 맞나요?",
};
const WORDS: Record<ImportKind, string> = { spreadsheet: "분류", daylio: "활동", calendar: "단어" };

export const importing: Catalogue["importing"] = {
  title: "가져오기",
  sources: "Daylio, 스프레드시트, 캘린더의 기록을 가져올 수 있어요.",
  opening: "다른 곳에 적어 둔 만남을 가져와요. 추가하기 전에 먼저 확인할 수 있어요.",
  kinds: SOURCES,
  howToGet: {
    daylio:
      "Daylio의 ‘더 보기’에서 기록을 CSV로 내보내 주세요. 사진도 가져오려면 ‘백업 및 복원’에서 백업 파일을 내보내 주세요.",
    calendar:
      "컴퓨터에서 .ics 파일로 내보내 주세요. Google 캘린더는 설정의 ‘가져오기/내보내기’에, Apple 캘린더는 파일 메뉴의 ‘내보내기’에 있어요.",
    spreadsheet: "날짜 열과 친구 열이 있어야 해요. CSV UTF-8로 저장해 주세요.",
  },
  choose: "파일 선택",
  reading: "파일을 읽는 중…",
  writing: "가져오는 중…",
  keepOpen: "모두 가져오기 전에는 아무것도 추가되지 않아요.",
  refused: "가져올 수 없는 파일이에요",
  refusal: (problem) =>
    problem.cause === "strayQuote"
      ? `${problem.row}행에 닫히지 않은 따옴표가 있어요. 따옴표를 지우거나 스프레드시트 앱에서 다시 저장해 주세요.`
      : REFUSALS[problem.cause],
  chooseAnother: "다른 파일 선택",

  source: (kind, count, years) =>
    [
      SOURCES[kind],
      (kind === "calendar" ? events : entries)(count),
      years.length > 0 && `${years.join("~")}년`,
    ]
      .filter(Boolean)
      .join(" · "),
  questions: {
    spreadsheet: "누구와 함께했나요?",
    daylio: "이 중에 사람은 누구인가요?",
    calendar: "누구를 만났나요?",
  },
  hints: {
    spreadsheet: "선택한 사람이 있는 행마다 만남이 하나씩 생겨요.",
    daylio: "선택한 사람이 있는 항목마다 만남이 하나씩 생겨요.",
    calendar: "선택한 사람을 만난 것으로 보이는 일정마다 만남이 하나씩 생겨요.",
  },
  people: "사람",
  others: { spreadsheet: "그 외", daylio: "다른 활동", calendar: "참석자" },
  namesInTitles: "제목에 나온 이름",
  likelyNames: "이름으로 보이는 활동",
  showAll: (count) => `${figure(count)}개 모두 보기`,
  activities: "활동",
  all: "모두 선택",
  none: "모두 해제",
  allOf: (group) => `${group} 모두 선택`,
  noneOf: (group) => `${group} 모두 해제`,
  person: (name, count) => `${name}, ${figure(count)} 개 항목`,
  name: "이름",
  addName: "이름 추가",
  longNames: `이름은 ${TEXT_LIMITS.name}자까지 쓸 수 있어서 아래 이름은 줄였어요.`,
  nameFor: (written) => `${written}의 이름`,

  whichDay: (cell) => `${marked(cell, "은")} 어느 날인가요?`,
  dayRequired: "모든 날짜를 같은 방식으로 읽을 수 있게 날짜를 선택해 주세요",
  columns: "열 구성",
  columnsRead: (read, unread) =>
    [
      read.length > 0 && `${listOf(read)} 열을 읽어요.`,
      unread.length > 0 && `${listOf(unread)} 열은 제외해요.`,
    ]
      .filter(Boolean)
      .join(" "),
  column: (position) => `${position}열`,
  takenAs: (heading, role) => `${heading} → ${role}`,
  unused: "제외",

  next: "다음",
  done: "완료",
  change: "변경",
  peopleCount: (count) => `${figure(count)}명`,
  purposeCount: (count) => `목적 ${figure(count)}개`,
  nobodyTicked: "먼저 사람을 선택해 주세요.",

  whatDone: "무엇을 했나요?",
  whatDoneHints: {
    spreadsheet: "분류마다 어떤 목적인지 골라 주세요.",
    daylio: "항목에 있는 활동 중 가장 위의 것이 목적이 돼요.",
    calendar: "일정에 가장 먼저 나오는 단어가 목적이 돼요.",
  },
  meetupCount,
  noPurpose: "목적 아님",
  newPurpose: (label) => `새 목적: ${label}`,
  allWords: (kind, count) => `${WORDS[kind]} ${figure(count)}개 모두 보기`,
  otherCount: (meetups, others, other) =>
    `${meetupCount(meetups)} 중 ‘${other}’에 들어가는 만남은 ${figure(others)}개예요.`,

  whichEvents: "어떤 일정이 만남이었나요?",
  repeating: "반복",
  once: "한 번",
  birthdays: "생일",
  birthdayNote: "만남이 아니라 친구 페이지에 들어가요",
  paces: { daily: "매일", weekly: "매주", fortnightly: "격주", monthly: "매월", yearly: "매년" },
  times: (count) => `${figure(count)}번`,
  doubt: (doubt, names) => (doubt === "commonWord" ? `친구 ${names} 맞나요?` : DOUBTS[doubt]),
  eventCount: events,
  allEvents: (count) => `${events(count)} 모두 보기`,
  searchEvents: "제목이나 친구",

  pairs: (count) => `${figure(count)}개는 이미 다이어리에 있어요`,
  pairsNote: "날짜와 친구가 같아요. 빠진 내용만 채워요.",
  loosePairs: (count) => `${figure(count)}개는 이미 다이어리에 있을 수도 있어요`,
  loosePairsNote: "날짜가 같고 친구가 일부 겹쳐요. 같은 만남이면 선택해 주세요.",
  inDiary: (meetup) => `다이어리: ${meetup}`,
  gains: (parts) => `채울 내용: ${listOf(parts)}`,
  gainsNothing: "채울 내용이 없어요",
  gainedWords: "메모",
  photoCount,
  keptApart: "별도의 만남으로 가져와요",
  deleted: (count) => `${figure(count)}개는 다이어리에서 삭제한 만남이에요`,
  deletedNote: "다시 가져올 만남을 선택해 주세요.",
  apartCount: (count) => `${figure(count)}개는 별도의 만남으로 가져와요.`,
  tickCount: (count) => `${figure(count)}개를 선택했어요.`,
  seeEach: "하나씩 보기",

  preview: "가져올 내용",
  nothing: "새로운 내용이 없어요.",
  totals: (meetups, friends, purposes, photos) => {
    const parts = [
      meetupCount(meetups),
      photos > 0 && photoCount(photos),
      friends > 0 && `새 ${friendCount(friends)}`,
      purposes > 0 && `새 목적 ${figure(purposes)}개`,
    ];
    return `${marked(listOf(parts.filter((part) => part !== false)), "이")} 생겨요.`;
  },
  updated: (count) => `다이어리의 ${marked(meetupCount(count), "이")} 업데이트돼요.`,
  birthdaysAdded: (count) => `${friendCount(count)}의 생일이 추가돼요.`,
  alreadyFriends: (names) =>
    `${marked(names.length > 3 ? friendCount(names.length) : listOf(names), "은")} 이미 다이어리에 있어요.`,
  remarks: {
    nobody: (n) => `${entries(n)}는 함께한 사람이 없어서 제외해요`,
    alreadyHere: (n) => `${entries(n)}는 이미 다이어리에 있어요`,
    extended: (n) => `${entries(n)}는 전에 가져온 만남에 사람, 사진이나 내용을 더해요`,
    noDate: (n) => `${entries(n)}는 날짜를 읽을 수 없어서 제외해요`,
    noYear: (n) => `${entries(n)}는 날짜에 연도가 없어서 제외해요`,
    birthday: (n) => `${entries(n)}는 만남이 아니라 생일이에요`,
    revised: (n) => `${entries(n)}는 파일에 더 새로운 버전이 있어서 제외해요`,
    extraCells: (n) => `${entries(n)}는 열보다 칸이 많아서 제외해요`,
    cancelled: (n) => `${entries(n)}는 취소된 일정이라 제외해요`,
    declined: (n) => `${entries(n)}는 거절한 일정이라 제외해요`,
    notYetBegun: (n) => `${entries(n)}는 오늘 이후에만 반복돼서 제외해요`,
    unreadable: (n) => `${entries(n)}는 읽을 수 없어서 제외해요`,
    unreadTime: (n) => `${entries(n)}는 시간을 읽을 수 없어서 오후 6시로 넣어요`,
    unreadRule: (n) => `${entries(n)}는 반복 규칙을 따를 수 없어서 첫날만 넣어요`,
    longPlace: (n) => `${entries(n)}는 장소가 길어서 줄이고, 전체 내용은 메모에 남겨요`,
    longMemo: (n) => `${entries(n)}는 메모를 ${TEXT_LIMITS.memo}자로 줄여요`,
    longLabel: (n) => `${entries(n)}는 목적이 ${TEXT_LIMITS.label}자를 넘어서 메모에 넣어요`,
    manyPhotos: (n) => `${entries(n)}는 사진이 ${PHOTO_LIMIT}장을 넘어서 나머지는 제외해요`,
    missingPhoto: (n) => `${entries(n)}는 사진이 파일에 들어 있지 않아요`,
  },
  row: (number) => `${number}행`,
  start: (count) => `${meetupCount(count)} 가져오기`,
  update: (count) => `${meetupCount(count)} 업데이트`,
  startAndUpdate: (added, updated) => `${figure(added)}개 가져오고 ${figure(updated)}개 업데이트`,
  addBirthdays: (count) => `생일 ${figure(count)}개 추가`,
  nothingToImport: "추가할 내용이 없어요. 선택하지 않았거나 제외된 항목을 확인해 주세요.",
};

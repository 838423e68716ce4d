import type { Catalogue } from "../en";
import { common, question } from "./common";
import { figure, listOf, marked, meetupCount } from "./grammar";

const ARCHIVE = "보관";

export const countWithPlans = (count: number, planned: number): string =>
  (planned > 0 ? `약속 ${figure(planned)}개를 포함한 ` : "") + meetupCount(count);

function whatStays(name: string, count: number, planned: number): string {
  if (count === 0) return `${marked(name, "과")} 함께한 만남은 없어요.`;
  return `${marked(name, "과")} 함께한 ${countWithPlans(count, planned)}는 다이어리에 남고, 이 친구만 빠져요.`;
}

export const friends: Catalogue["friends"] = {
  add: "친구 추가",
  empty: "첫 친구를 만들어 보세요",
  notMetYet: "아직 만난 적 없음",
  lastMet: (daysAgo, day) => `마지막 만남 ${["오늘", "어제"][daysAgo] ?? day}`,
  nextPlan: (daysAhead, day) => `다음 약속 ${["오늘", "내일"][daysAhead] ?? day}`,
  order: { name: "이름순", lastMet: "최근 만난 순", mostMet: "많이 만난 순" },
  overdue: "못 본 지 좀 됐어요",
  plan: "약속",
  planWith: (name) => `${marked(name, "과")} 약속 잡기`,
  rest: (name) => `${marked(name, "을")} 30일 동안 추천하지 않기`,
  everyone: "모든 친구",
  archive: ARCHIVE,
  unarchive: "보관 해제",
  archivedCount: (count) => `보관한 친구 (${figure(count)})`,
  addHint: "이름마다 엔터를 누르거나 목록을 붙여 넣으세요.",
  added: (last, others) =>
    `${marked(others === 0 ? last : `${last} 외 ${figure(others)}명`, "을")} 추가했어요`,
  alreadyHere: (names) => `이미 있는 친구: ${listOf(names)}`,
  repeated: (names) => `목록에 여러 번 있어 한 번만 추가한 친구: ${listOf(names)}`,
  takenLook: (names) => `${marked(listOf(names), "과")} 같은 캐릭터예요`,
  ownLook: "내 캐릭터와 같아요",
  newTitle: "새 친구",
  editTitle: "친구 수정",
  myCharacter: "내 캐릭터",
  me: "나",
  name: "이름",
  note: "노트",
  noteHint: "다음에 만날 때 기억할 것",
  birthday: {
    label: "생일",
    add: "생일 추가",
    on: (day) => `생일: ${day}`,
    soon: (daysAhead, day) => `${["오늘", "내일"][daysAhead] ?? day} 생일`,
    remove: "생일 지우기",
    none: "생일 없음",
  },
  color: "색상",
  face: "얼굴",
  colors: [
    "코랄",
    "주황",
    "노랑",
    "연두",
    "초록",
    "민트",
    "하늘",
    "파랑",
    "보라",
    "분홍",
    "자주",
    "코코아",
  ],
  faces: ["동그라미", "고양이", "곰", "토끼", "물방울", "꽃", "안경", "유령", "개구리", "별"],
  preview: (color, face) => `${color}색 ${face}`,
  namesake: (name) =>
    `${marked(name, "과")} 이름이 같은 친구가 이미 있어요. 그래도 저장할 수 있어요.`,
  deleteQuestion: (name, count, planned, canArchive) => ({
    ...question(
      `${marked(name, "을")} 삭제할까요?`,
      canArchive
        ? `${whatStays(name, count, planned)} 삭제하는 대신 보관하면 모두 그대로 남아요.`
        : whatStays(name, count, planned),
      common.delete,
    ),
    gentlerLabel: canArchive ? ARCHIVE : undefined,
  }),
};

import type { Catalogue } from "../en";
import { figure, listOf, meetupCount } from "./grammar";

export const list: Catalogue["list"] = {
  empty: "아직 만남이 없어요",
  noMatch: "검색 결과가 없어요",
  nothingHas: (words) => `${listOf(words.map((word) => `‘${word}’`))}에 맞는 만남을 찾지 못했어요`,
  noNameOrNote: "이름이나 노트에 이 말이 있는 친구가 없어요",
  matches: (count) => `${meetupCount(count)}를 찾았어요`,
  savedButHidden: "만남을 저장했어요. 지금 검색에는 나오지 않아요.",
  openSaved: "열기",
  searchHint: "장소, 메모, 친구, 연월",
  clearSearch: "검색어 지우기",
  order: { newest: "최신순", oldest: "오래된 순" },
  jump: (month) => `${month}, 월 선택`,
  comingUp: "다가오는 약속",
  comingUpName: (count) => `다가오는 약속, ${figure(count)}`,
  yearsAgo: (years) => `${years}년 전 오늘`,
  hideMemory: "오늘은 숨기기",
};

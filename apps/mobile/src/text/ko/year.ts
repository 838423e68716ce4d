import type { Catalogue } from "../en";
import { friendCount, marked, timesMet, timesSpoken } from "./grammar";

export const year: Catalogue["year"] = {
  previous: "이전 해",
  next: "다음 해",
  choose: (year) => `${year}, 연도 선택`,
  pickYear: "연도 선택",
  pickMonth: "월 선택",
  totals: (meetups, friends) =>
    friends === 0 ? timesMet(meetups) : `${friendCount(friends)}과 ${timesMet(meetups)}`,
  totalWith: (meetups, name) =>
    `${marked(name, "과")} ${meetups === 0 ? "만난 기록이 없어요" : timesMet(meetups)}`,
  newcomers: "이 해에 처음 만난 친구",
  month: (name, year, count) => `${year}년 ${name}, ${timesSpoken(count)}`,
};

import type { Catalogue } from "../en";
import { figure, marked, timesMet, timesSpoken } from "./grammar";

export const friendPage: Catalogue["friendPage"] = {
  open: (name, count) => `${marked(name, "과")}의 만남 ${figure(count)}`,
  ranked: (rank, name, count) => `순위 ${rank}, ${name}, ${timesSpoken(count)}`,
  count: timesMet,
  since: (count, month) =>
    count === 1 ? `${month}에 1번 만남` : `${month}부터 ${timesMet(count)}`,
  archived: "보관됨",
  empty: (name) => `${marked(name, "과")}의 만남이 여기에 모여요.`,
  next: (days, day, time) => `다음 약속: ${["오늘", "내일"][days] ?? day} ${time}`,
  note: "기억할 것",
  lastTime: "지난 만남",
  lastMemo: "마지막 메모",
  months: "최근 12개월",
  companions: "자주 함께한 친구",
  latestCompanions: (count) => `최근 ${count}번의 만남에서 자주 함께한 친구`,
  companion: (name, count) => `${name}, ${figure(count)} 회 함께 만남`,
};

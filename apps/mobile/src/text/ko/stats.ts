import type { Catalogue } from "../en";
import { figure, meetupCount, timesSpoken } from "./grammar";

const shortYear = (year: number): string => `${String(year).slice(2)}년`;

export const stats: Catalogue["stats"] = {
  period: "기간",
  periods: {
    thisMonth: "이번 달",
    lastThreeMonths: "최근 3개월",
    thisYear: "올해",
    allTime: "전체",
  },
  earlier: "이전",
  later: "다음",
  choose: (period) => `${period}, 기간 선택`,
  between: (first, firstYear, last, year) =>
    firstYear === year
      ? `${year}년 ${first}~${last}`
      : `${shortYear(firstYear)} ${first}~${shortYear(year)} ${last}`,
  since: (month) => `${month}부터`,
  past: {
    empty: (period) => `${period}에는 만남이 없었어요`,
    amongMet: (period) => `${period}에 만난 친구 중에서`,
    metEarlier: (period) => `${period}에는 못 만난 친구`,
    asOf: (lastDay) => `${lastDay} 기준`,
    daysBefore: (days) => (days === 0 ? "당일" : `${figure(days)}일 전`),
  },
  empty: {
    thisMonth: "이번 달에는 만남이 없어요",
    lastThreeMonths: "최근 3개월 동안 만남이 없어요",
    thisYear: "올해는 만남이 없어요",
    allTime: "아직 만남이 없어요",
  },
  total: "만남 횟수",
  byWeek: "주별 만남",
  weekName: (first, last) => (first === last ? `${first}일` : `${first}일부터 ${last}일까지`),
  weekTick: (first, last) => (first === last ? `${first}` : `${first}~${last}`),
  yearTick: (year) => `’${String(year).slice(2)}`,
  byMonth: "월별 만남",
  byYear: "연도별 만남",
  graph: (title, bars) =>
    `${title}. ${bars.map(({ name, count }) => `${name}: ${figure(count ?? 0)}`).join(", ")}`,
  monthsOf: (year) => `${year}년 월별`,
  earlierYear: "이전 해",
  laterYear: "다음 해",
  topFriends: "가장 자주 만난 친구",
  ranked: (rank, name, count) => `${rank}. ${name}, ${timesSpoken(count)}`,
  rank: (rank) => `${rank}.`,
  purposes: "목적",
  rankedPurpose: (rank, name, count, percent) =>
    `${rank}. ${name}, ${meetupCount(count)}, ${percent}%`,
  count: meetupCount,
  noneLeft: "남은 만남이 없어요",
  percent: (percent) => `${percent}%`,
  mostRecent: "가장 최근에 만난 친구",
  longestUnseen: "가장 오래 못 본 친구",
  amongMet: {
    thisMonth: "이번 달에 만난 친구 중에서",
    lastThreeMonths: "최근 3개월 동안 만난 친구 중에서",
    thisYear: "올해 만난 친구 중에서",
    allTime: "지금까지 만난 친구 중에서",
  },
  metEarlier: {
    thisMonth: "이번 달에는 못 만난 친구",
    lastThreeMonths: "최근 3개월 동안 못 만난 친구",
    thisYear: "올해는 못 만난 친구",
    allTime: "한동안 못 만난 친구",
  },
  daysAgo: (days) => (days === 0 ? "오늘" : `${figure(days)}일 전`),
  days: (days) => `${figure(days)}일`,
  lastMet: (date) => `${date}에 만남`,
};

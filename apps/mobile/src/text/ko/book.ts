import type { Catalogue } from "../en";
import { figure, friendCount, meetupCount } from "./grammar";

export const book: Catalogue["book"] = {
  title: (name) => `${name}의 다이어리`,
  unnamedTitle: "나의 다이어리",
  totals: (meetups, friends) => `${friendCount(friends)}과 함께한 ${figure(meetups)}번의 만남`,
  meetupCount,
  madeOn: (date) => `Friend Meetup Log에서 만듦, ${date}`,
  years: "연도",
  headings: {
    date: "날짜",
    time: "시간",
    friends: "친구",
    place: "장소",
    purpose: "목적",
    memo: "메모",
  },
};

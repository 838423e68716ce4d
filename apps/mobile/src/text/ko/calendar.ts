import type { Catalogue } from "../en";
import { figure, listOf, marked, meetupCount, timesSpoken } from "./grammar";
import { meetups } from "./meetups";

export const calendar: Catalogue["calendar"] = {
  greetings: {
    first: "첫 만남을 기록해 보세요!",
    quiet: "요즘 조용하네요. 친구 한번 만나 볼까요?",
    nice: "이번 달도 반가운 만남이 있었네요.",
    social: "요즘 친구들을 자주 만나네요!",
    busy: "바쁜 한 달이네요! 쉬는 것도 잊지 마세요.",
  },
  previousMonth: "이전 달",
  nextMonth: "다음 달",
  today: "오늘",
  showYear: (month) => `${month}, 한 해 보기`,
  editMyCharacter: "내 캐릭터 수정",
  day: (date, met) => {
    if (!met) return date;
    const names = listOf(met.faces.map((face) => face?.name ?? meetups.friendRemoved));
    return met.faces[0] ? `${date}, ${marked(names, "과")} 함께` : `${date}, ${names}`;
  },
  birthdayOf: (name) => `${name} 생일`,
  // The chip shows the bare number, which must be a word of its own in its name.
  photos: (count) => `사진 ${figure(count)} 장`,
  photosHint: "달력에 그날의 사진을 보여 줘요",
  more: (count) => `+${count}`,
  noCast: "이번 달에 만나는 친구들이 여기 모여요",
  planned: "예정",
  castMember: ({ friend, count, hasPlanned }) =>
    `${friend.name}, ${count === 0 && hasPlanned ? "예정" : timesSpoken(count)}`,
  spotlightHint: "이 친구를 만난 날을 표시해요",
  previousDay: "이전 날",
  nextDay: "다음 날",
  dayCount: meetupCount,
  emptyDay: "이날은 만남이 없어요",
  addHere: "이날에 만남 추가",
};

import type { Catalogue } from "../en";
import { figure, photoCount } from "./grammar";

export const review: Catalogue["review"] = {
  title: "복원",
  heading: (date) => `${date} 백업`,
  toAdd: { friends: "추가할 친구", purposes: "추가할 목적", meetups: "추가할 만남" },
  differences: (count) => `서로 다른 항목 ${figure(count)}개`,
  pickHint: "남길 내용을 선택해 주세요. 선택하지 않은 쪽은 다이어리에 남지 않아요.",
  keepAll: "모두 내 기록으로",
  takeAll: "모두 백업 내용으로",
  tally: ({ kept, taken, combined }) =>
    `내 기록 ${figure(kept)}개 · 백업 내용 ${figure(taken)}개${combined > 0 ? ` · 합친 내용 ${figure(combined)}개` : ""}`,
  dropsPhotos: (count) => `내 ${photoCount(count)}이 삭제돼요.`,

  sides: {
    diary: "내 다이어리",
    backup: "백업",
    combined: "내 기록에 빠진 내용만 채우기",
    both: "둘 다 남기기",
  },
  keepsBoth: "서로 다른 만남이에요. 백업의 만남을 따로 추가해요.",
  version: (side, details) => [side, ...details].join(", "),
  detail: (label, value) => `${label}: ${value}`,
  kinds: { setting: "설정", friend: "친구", purpose: "목적" },
  meetupOn: (date) => `만남 · ${date}`,
  pairOn: (date) => `같은 만남인 것 같아요 · ${date}`,
  titles: { character: "내 캐릭터", reminders: "메모 알림", memories: "그날의 추억" },

  namesake: {
    title: (name) => `${name}, 같은 사람인가요?`,
    renamed: (theirs, ours) => `백업의 ${theirs}, 내 다이어리의 ${ours}. 같은 사람인가요?`,
    sides: { diary: "같은 사람", backup: "다른 사람" },
    diary: "백업의 만남을 지금 있는 친구에게 넣어요.",
    backup: "백업의 친구를 따로 추가해요.",
  },

  labels: {
    when: "날짜와 시간",
    place: "장소",
    purpose: "목적",
    friends: "친구",
    memo: "메모",
    note: "노트",
  },
  when: (date, time) => `${date} ${time}`,
  look: (name, color, face) => `${name} (${color}, ${face})`,
  on: "켜짐",
  off: "꺼짐",
  remindsAfter: (isOn, hours) => `${isOn ? "켜짐" : "꺼짐"}, 만남 ${hours}시간 뒤`,
  archived: "보관됨",
  notArchived: "보관 안 함",
  noMemo: "메모 없음",
  noNote: "노트 없음",
  photos: (count) => (count === 0 ? "사진 없음" : photoCount(count)),
  reordered: (count) => `순서만 다른 ${photoCount(count)}`,
  deletesPhotos: (count) => `이쪽을 선택하면 여기에 없는 ${photoCount(count)}이 삭제돼요.`,
};

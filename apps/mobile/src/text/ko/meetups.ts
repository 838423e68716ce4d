import type { Catalogue } from "../en";
import { titleNames } from "../title-names";
import { common, question } from "./common";
import { listOf, marked } from "./grammar";

export const meetups: Catalogue["meetups"] = {
  add: "만남 추가",
  title: "만남",
  planned: "예정",
  passed: { question: "예정대로 만났나요?", yes: "네", move: "날짜 변경", no: "아니요" },
  noPlace: "장소 없음",
  again: "또 만나기",
  offers: { memo: "메모 추가", photos: "사진 추가" },
  friendRemoved: "삭제된 친구",
  friends: (friends) => listOf(friends.map((friend) => friend.name)) || meetups.friendRemoved,
  untitled: (purpose, names) => {
    if (names.length === 0) return purpose ?? "만남";
    const { named, others } = titleNames(names);
    const who = others.length > 0 ? `${listOf(named)} 외 ${others.length}명` : listOf(named);
    return purpose === null ? `${marked(who, "과")}의 만남` : `${marked(who, "과")} ${purpose}`;
  },
  deleteQuestion: (title, day) =>
    question(
      "이 만남을 삭제할까요?",
      `${day}의 ‘${title}’ 기록이 메모, 사진과 함께 삭제돼요.`,
      common.delete,
    ),
};

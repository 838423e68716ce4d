import type { Catalogue } from "../en";
import { friendCount } from "./grammar";

export const editor: Catalogue["editor"] = {
  newTitle: "새 만남",
  editTitle: "만남 수정",
  sameAgain: "지난번처럼",
  chosen: friendCount,
  nobodyChosen: "아직 고른 친구가 없어요",
  circle: "자주 함께한 친구",
  friends: "친구",
  newFriend: "새 친구",
  findFriend: "친구 찾기",
  noFriendFound: "그런 이름의 친구가 없어요",
  purpose: "목적",
  date: "날짜",
  time: "시간",
  place: "장소",
  memo: "메모",
  gone: "다이어리에서 삭제된 항목이에요.",
  saveAsNew: "새로 저장",
};

import type { Catalogue } from "../en";
import { common, question } from "./common";
import { figure, meetupCount } from "./grammar";

export const selecting: Catalogue["selecting"] = {
  start: "선택",
  done: "완료",
  all: "전체",
  none: "해제",
  count: (count) => `${figure(count)}개 선택됨`,
  deleteQuestion: (count) =>
    question(`${meetupCount(count)}를 삭제할까요?`, "메모와 사진도 함께 삭제돼요.", common.delete),
  title: meetupCount,
  presentPlaces: "선택한 만남의 장소",
  replacedPlaces: "바꿀 장소",
  clearPlace: "장소 지우기",
  addOrRemove: "친구 추가 또는 빼기",
  addFriends: "추가",
  removeFriends: "빼기",
  nobodyLeft: "아무도 남지 않게 되는 만남은 그대로 둬요.",
  lastFriendKept: (count) => `아무도 남지 않게 되는 ${meetupCount(count)}는 그대로 뒀어요.`,
  outcomes: {
    meetupsDeleted: "만남을 삭제했어요",
    meetupChanged: "만남을 바꿨어요",
    meetupsChanged: "만남을 바꿨어요",
  },
  lastImport: {
    title: "마지막 가져오기",
    shortTitle: "마지막 가져오기",
    added: (count) => `${figure(count)}개 추가됨`,
    changed: (count) => `${figure(count)}개 변경됨`,
    changedNote: "원래 다이어리에 있던 만남이에요. 가져오면서 내용만 보탰어요.",
    deleteWarning: () => "가져오기 전부터 다이어리에 있던 만남이에요.",
    empty: "해당하는 만남이 없어요",
  },
};

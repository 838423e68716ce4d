import type { Catalogue } from "../en";
import { question } from "./common";
import { figure, friendCount, listOf, meetupCount, photoCount } from "./grammar";

const standIns = (count: number): string => (count === 1 ? "‘? 1’로" : "‘? 1’, ‘? 2’처럼");

export const repair: Catalogue["repair"] = {
  action: "따로 남겨 두고 복구",
  shortAction: "복구",
  question: question(
    "다이어리를 복구할까요?",
    "손상된 파일은 이 기기에 따로 남겨 둬요. 읽을 수 있는 내용은 사진과 함께 모두 새 다이어리로 옮겨요.",
    "다이어리 복구",
  ),
  working: { title: "다이어리를 복구하는 중", message: "끝날 때까지 앱을 열어 두세요." },
  stopped: {
    title: "복구를 끝내지 못했어요",
    message:
      "손상된 파일과 사진은 이 기기에 그대로 있어요. 저장 공간을 확보한 뒤 다시 시도해 주세요. 복구를 건너뛰고 지금까지 살린 내용만 연 다음 백업을 복원할 수도 있어요.",
  },
  skip: "복구 건너뛰기",
  skipQuestion: question(
    "복구를 건너뛸까요?",
    "복구는 다시 시작할 수 없어서 나머지는 백업으로만 되찾을 수 있어요. 손상된 파일은 설정에서 내보낼 수 있어요.",
    "건너뛰기",
  ),
  done: "다이어리를 복구했어요",
  nothingRead: {
    title: "새 다이어리가 준비됐어요",
    message: "손상된 파일에서는 아무것도 읽지 못했어요. 백업이 있으면 만남을 되찾을 수 있어요.",
  },
  holds: ({ meetups, friends, photos }) =>
    `${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}이 들어 있어요.`,
  cost: "손상으로 잃은 내용",
  lost: {
    meetups: (count) => `${meetupCount(count)}를 읽지 못했어요.`,
    memos: (count) => `${meetupCount(count)}의 메모가 사라졌을 수 있어요.`,
    friendNames: (count) => `${friendCount(count)}의 이름이 사라져서 ${standIns(count)} 표시해요.`,
    purposeLabels: (count) =>
      `목적 ${figure(count)}개의 이름이 사라져서 ${standIns(count)} 표시해요.`,
    photos: (count) => `${photoCount(count)}은 어느 만남의 사진인지 알 수 없어요.`,
  },
  lostProfile: "내 캐릭터와 설정을 읽지 못했어요.",
  lostUnusedNames: "만남이 없던 친구나 목적은 빠졌을 수 있어요.",
  cutShort: "파일의 끝부분이 없어져서 여기 적힌 것보다 더 많이 빠졌을 수 있어요.",
  restoreAdvice: "이전 백업으로 빈 곳을 채울 수 있어요. 복원할 때 백업의 내용을 선택해 주세요.",
  backedUpFromDamage: "다이어리 파일이 손상돼서 읽을 수 있는 내용만 담았어요.",
  openDiary: "다이어리 열기",
};

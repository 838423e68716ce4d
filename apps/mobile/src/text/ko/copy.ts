import type { Catalogue } from "../en";
import { question } from "./common";
import { friendCount, listOf, meetupCount, photoCount } from "./grammar";

const DELETED_STAY = "삭제한 내용은 새 사본으로 바뀔 때까지 폴더에 남아 있어요.";

export const copy: Catalogue["backup"]["copy"] = {
  section: "자동 사본",
  keep: "폴더에 사본 보관",
  note: `메모리 카드나, 동기화 앱이 다른 곳으로 옮겨 주는 폴더를 선택하세요. 이 기기에만 있는 폴더는 기기를 잃어버리면 함께 사라져요. ${DELETED_STAY}`,
  inDeviceBackup: "이 iPhone을 iCloud나 컴퓨터에 백업하면 다이어리도 함께 백업돼요.",
  currentAt: (moment) => `마지막 복사: ${moment}`,
  lacksLater: "그 뒤에 바뀐 내용은 사본에 없어요.",
  notYet: "아직 완성된 사본이 없어요. 앱을 열어 둔 채 쓰지 않는 동안 만들어져요.",
  problems: {
    unreachable: "폴더에 접근할 수 없어요. 메모리 카드가 빠졌거나 권한이 없어졌을 수 있어요.",
    full: "저장 공간이 부족해요. 공간을 비우거나 다른 폴더를 선택해 주세요.",
    damaged: "다이어리가 손상되어, 복구할 때까지 사본을 그대로 둬요.",
  },
  reconnect: "폴더 다시 연결",
  change: "다른 폴더 선택",
  stop: "사본 보관 중지",
  stopQuestion: question("사본 보관을 중지할까요?", "폴더에 있는 내용은 그대로 남아요.", "중지"),
  staysAfterErase: "자동 사본은 중지돼요. 폴더와 그 안의 다이어리는 그대로 남아요.",
  needsAttention: "자동 사본이 멈췄어요",
  restoreFrom: "폴더에서 복원",
  whichCopy: "어느 사본을 복원할까요?",
  newest: (moment) => `최신: ${moment}`,
  counts: ({ meetups, friends, photos }) =>
    listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)]),
  fromHere: "이 다이어리의 사본",
  fromElsewhere: (tag) => `다른 기기나 삭제한 다이어리의 사본 (${tag})`,
  insteadOf: (moment) => `${moment} 사본이 잘리거나 손상되어, 그다음의 온전한 사본을 열었어요.`,
  partial: "폴더에 빠진 내용이 있어요. 아직 동기화 중이라면 끝난 뒤에 다시 복원해 주세요.",
  goOn: {
    question: (place) => `${place} 폴더에 계속 사본을 보관할까요?`,
    note: `앱이 이 폴더를 최신으로 유지해요. ${DELETED_STAY}`,
    keep: "사본 보관",
  },
  onlyOnPhone: (count) => `${meetupCount(count)}가 이 휴대폰에만 있어요`,
  onlyInBrowser: (count) => `${meetupCount(count)}가 이 브라우저에만 있어요`,
  backUp: "백업하기",
  rest: "30일 동안 숨기기",
};

import { PHOTO_LIMIT } from "@meetup/model";
import type { Catalogue } from "../en";
import { figure, listOf, marked, photoCount } from "./grammar";

const nth = (index: number, count: number): string =>
  `${photoCount(count)} 중 ${figure(index + 1)}번째`;
const these = (names: readonly string[]): string => marked(listOf(names), "을");

export const photos: Catalogue["photos"] = {
  field: "사진",
  add: "사진 추가",
  name: nth,
  unnamed: (index) => `${index + 1}번째 사진`,
  position: (index, count) => `${figure(index + 1)} / ${figure(count)}`,
  missing: "사진 없음",
  missingName: (name) => `${name}, 파일 없음`,

  waiting: (index) => `${index + 1}번째 사진 대기 중`,
  working: (index) => `${index + 1}번째 사진 추가 중`,
  saveWaits: "사진이 준비되는 대로 저장할게요…",
  lost: "사진을 추가하기 전에 앱이 닫혔어요. 다시 선택해 주세요.",

  cover: "대표",
  arrange: (index, count) => `${nth(index, count)} 순서 바꾸기`,
  arrangeHint: "사진을 끌거나 눌러서 순서를 바꿀 수 있어요.",
  moveEarlier: "앞으로 이동",
  moveLater: "뒤로 이동",
  moved: (index, count) => `${nth(index, count)}로 옮겼어요`,
  remove: (index) => `${index + 1}번째 사진 빼기`,

  denied: "사진 접근이 꺼져 있어요. 사진 없이도 만남을 저장할 수 있어요.",
  takenOn: (date, time) => `${date}\n${time}에 촬영`,
  takeDate: "이 날짜 사용",

  open: (index, count) => `${nth(index, count)} 열기`,
  previous: "이전 사진",
  next: "다음 사진",

  problems: ({ hasPickerFailed, leftOut, unreadable, unreadableHeic, unstored }) =>
    [
      hasPickerFailed &&
        "보관함에서 사진을 가져오지 못했어요. 다시 시도하거나 더 적게 선택해 주세요.",
      leftOut > 0 &&
        `만남 하나에 ${PHOTO_LIMIT}장까지 넣을 수 있어서 ${photoCount(leftOut)}은 제외했어요.`,
      unreadable.length > 0 && `${these(unreadable)} 추가하지 못했어요. 다른 사진을 선택해 주세요.`,
      unreadableHeic.length > 0 &&
        `${these(unreadableHeic)} 추가하지 못했어요. 여기서는 HEIC 형식을 열 수 없어요. JPEG로 변환한 뒤 다시 시도해 주세요.`,
      unstored.length > 0 &&
        `${these(unstored)} 저장하지 못했어요. 공간을 비운 뒤 다시 시도해 주세요.`,
    ].filter((message) => message !== false),
};

import { FIRST_YEAR, LAST_YEAR, PHOTO_LIMIT, TEXT_LIMITS } from "@meetup/model";
import type { Catalogue } from "../en";

const NAME = {
  required: "이름을 입력해 주세요",
  invalid: "쓸 수 없는 이름이에요",
};

export const problems: Catalogue["problems"] = {
  name: { ...NAME, tooLong: `이름은 ${TEXT_LIMITS.name}자까지 쓸 수 있어요` },
  note: {
    tooLong: `노트는 ${TEXT_LIMITS.note}자까지 쓸 수 있어요`,
    invalid: "노트를 다시 확인해 주세요",
  },
  label: {
    ...NAME,
    tooLong: `이름은 ${TEXT_LIMITS.label}자까지 쓸 수 있어요`,
    duplicate: "이미 있는 목적이에요",
  },
  place: {
    required: "장소를 입력하거나 골라 주세요",
    tooLong: `장소는 ${TEXT_LIMITS.place}자까지 쓸 수 있어요`,
    invalid: "장소를 다시 확인해 주세요",
  },
  memo: {
    tooLong: `메모는 ${TEXT_LIMITS.memo}자까지 쓸 수 있어요`,
    invalid: "메모를 다시 확인해 주세요",
  },
  purpose: {
    required: "목적을 선택해 주세요",
    invalid: "목적을 다시 선택해 주세요",
  },
  date: {
    required: "날짜를 입력해 주세요",
    outOfRange: `${FIRST_YEAR}년부터 ${LAST_YEAR}년 사이의 날짜를 입력해 주세요`,
    invalid: "날짜를 다시 확인해 주세요",
  },
  time: {
    required: "시간을 입력해 주세요",
    invalid: "시간을 다시 확인해 주세요",
  },
  friends: { required: "친구를 한 명 이상 선택해 주세요" },
  photos: { tooMany: `사진은 ${PHOTO_LIMIT}장까지 넣을 수 있어요` },
  search: { tooLong: `검색어는 ${TEXT_LIMITS.search}자까지 쓸 수 있어요` },
};

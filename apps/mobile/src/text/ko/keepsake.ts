import type { Catalogue } from "../en";

export const keepsake: Catalogue["keepsake"] = {
  title: "추억 카드",
  year: (year) => `${year}년`,
  mostly: "만나면 주로",
  mostOften: "가장 자주",
  ourPlace: "우리의 단골 장소",
  usualPlace: "자주 간 곳",
  busiestMonth: "가장 많이 만난 달",
  changePhoto: (index) => `${index + 1}번째 사진 바꾸기`,
  choosePhoto: "사진 선택",
  pickPhoto: (index, title, day) => `${index + 1}번째 사진 넣기, ${title}, ${day}`,
  thisPhoto: "이 사진",
  inUse: "사용 중",
  swapHint: "사용 중인 사진을 고르면 자리가 바뀌어요.",
  leaveOut: "이 사진 빼기",
  hint: "사진을 누르면 바꿀 수 있어요. 메모는 카드에 들어가지 않아요.",
  hintWithoutPhotos: "메모는 카드에 들어가지 않아요.",
  save: "이미지 저장",
  saving: "저장 중…",
  saved: "이미지를 저장했어요",
  empty: "이 해의 만남을 기록하면 추억 카드가 생겨요.",
};

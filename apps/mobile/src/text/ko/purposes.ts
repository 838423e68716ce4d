import type { Catalogue } from "../en";
import { common, question } from "./common";
import { meetupCount } from "./grammar";

export const purposes: Catalogue["purposes"] = {
  title: "목적",
  builtIn: "기본 목적",
  names: ["식사", "커피", "술자리", "공부", "취미", "여행", "축하", "기타"],
  add: "목적 추가",
  newTitle: "새 목적",
  editTitle: "목적 수정",
  label: "이름",
  deleteQuestion: (label, count) =>
    question(
      `‘${label}’ 목적을 삭제할까요?`,
      count === 0
        ? "이 목적으로 기록한 만남은 없어요."
        : `${meetupCount(count)}가 ‘기타’로 옮겨져요.`,
      common.delete,
    ),
};

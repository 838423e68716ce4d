import type { Catalogue } from "../en";
import type { Question } from "../shapes";
import { figure } from "./grammar";

export const common: Catalogue["common"] = {
  back: "뒤로",
  cancel: "취소",
  save: "저장",
  edit: "수정",
  delete: "삭제",
  search: "검색",
  settings: "설정",
  unread: "다이어리를 읽지 못했어요.",
  tryAgain: "다시 시도",
  close: "닫기",
  openSettings: "설정 열기",
  editWholeText: "전체 내용 수정",
  showMore: (count) => `더 보기 (${figure(count)})`,
  discardQuestion: {
    title: "저장하지 않고 나갈까요?",
    message: "바꾼 내용이 사라져요.",
    confirmLabel: "나가기",
    cancelLabel: "계속 작성",
  },
  counter: (count, limit) => `${count}/${limit}`,
  tabs: { Calendar: "달력", Meetups: "만남", Stats: "통계", Friends: "친구" },
};

export function question(title: string, message: string, confirmLabel: string): Question {
  return { title, message, confirmLabel, cancelLabel: common.cancel };
}

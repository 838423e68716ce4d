import type { Catalogue } from "../en";

export const settings: Catalogue["settings"] = {
  reminders: "알림",
  reminderToggle: "메모 알림",
  reminderHint: "메모가 없는 만남이 끝나면 살짝 알려 드려요.",
  delay: "만남 시간에서 얼마 뒤에 알릴까요?",
  hours: (hours) => `${hours}시간`,
  needsOpenPage: "브라우저에서는 컴퓨터에 이 페이지가 열려 있을 때만 알림이 와요.",
  remindersBlocked: "‘권한’에서 알림을 허용해야 알림을 받을 수 있어요.",
  memories: "추억",
  memoryToggle: "그날의 추억",
  memoryHint: "몇 년 전 오늘의 만남을 만남 목록 맨 위에 보여 줘요.",
};

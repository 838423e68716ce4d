import type { Catalogue } from "../en";

export const reminders: Catalogue["reminders"] = {
  channel: "메모 알림",
  body: (place) =>
    place === ""
      ? "만남은 어땠나요? 메모를 남겨 보세요."
      : `${place}에서의 만남은 어땠나요? 메모를 남겨 보세요.`,
};

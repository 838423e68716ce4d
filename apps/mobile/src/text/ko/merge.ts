import { TEXT_LIMITS } from "@meetup/model";
import type { Catalogue } from "../en";
import { countWithPlans } from "./friends";
import { figure, marked, timesMet } from "./grammar";

function together(count: number, planned: number, shared: number): string {
  const once = shared > 0 ? ` 둘 다 있는 만남 ${figure(shared)}개는 한 번씩만 계산해요.` : "";
  return `합치면 ${countWithPlans(count, planned)}가 돼요.${once}`;
}

export const merge: Catalogue["merge"] = {
  action: "합치기",
  title: "친구 합치기",
  question: (name) => `${marked(name, "과")} 같은 사람은 누구인가요?`,
  choice: (count, isArchived) => (isArchived ? `${timesMet(count)} · 보관됨` : timesMet(count)),
  chooseAgain: "다른 친구 선택",
  result: (name, kept) =>
    `${name}의 기록을 ${kept}에게 합쳐요. 이름과 캐릭터는 ${kept}의 것이 남아요.`,
  together,
  birthday: (kept, lost) => `생일은 ${lost} 대신 ${marked(kept, "이")} 남아요.`,
  unarchives: (kept) => `${kept}의 보관은 해제돼요.`,
  notesTooLong: `노트를 합치면 ${TEXT_LIMITS.note}자를 넘어요. 줄인 뒤에 합쳐 주세요.`,
};

import type { Catalogue } from "../en";
import { question } from "./common";

export const erase: Catalogue["erase"] = {
  title: "내 데이터",
  action: "모든 데이터 삭제",
  hint: "다이어리는 이 기기에만 저장돼요.",
  first: question(
    "모든 데이터를 삭제할까요?",
    "모든 만남과 친구, 메모, 사진이 이 기기에서 삭제돼요.",
    "계속",
  ),
  second: question(
    "정말 삭제할까요?",
    "되돌릴 수 없어요. 미리 만들어 둔 백업이 있어야만 다이어리를 되찾을 수 있어요.",
    "모두 삭제",
  ),
  working: { title: "모든 데이터를 삭제하는 중", message: "끝날 때까지 앱을 열어 두세요." },
};

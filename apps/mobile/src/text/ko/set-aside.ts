import type { Catalogue } from "../en";
import { common, question } from "./common";

export const setAside: Catalogue["setAside"] = {
  export: "남겨 둔 다이어리 내보내기",
  hint: "복구하기 전의 손상된 파일이에요. 전문가에게 보여 줄 수 있어요.",
  exported:
    "ZIP 파일에는 손상된 파일 원본과 어느 만남의 것인지 알 수 없는 사진이 들어 있어요. 백업은 아니에요.",
  delete: "남겨 둔 다이어리 삭제",
  deleteQuestion: question(
    "남겨 둔 다이어리를 삭제할까요?",
    "어느 만남의 것인지 알 수 없는 사진과 함께 영구히 삭제돼요. 지금 쓰는 다이어리는 그대로예요.",
    common.delete,
  ),
};

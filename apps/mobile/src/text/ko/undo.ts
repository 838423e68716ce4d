import type { Catalogue } from "../en";

export const undo: Catalogue["undo"] = {
  action: "실행 취소",
  done: {
    meetupDeleted: "만남을 삭제했어요",
    friendDeleted: "친구를 삭제했어요",
    friendRested: "30일 동안 숨겼어요",
    friendAdded: "친구를 추가했어요",
    friendsAdded: "친구를 추가했어요",
    friendsMerged: "친구를 합쳤어요",
    purposeDeleted: "목적을 삭제했어요",
    imported: "만남을 가져왔어요",
  },
};

import type { Catalogue } from "../en";

export const notices: Catalogue["notices"] = {
  saveFailed: "저장하지 못했어요. 다시 시도해 주세요",
  readFailed: "다이어리를 읽지 못했어요. 다시 시도해 주세요",
  draftFailed: "임시 저장을 하지 못했어요. 앱을 닫기 전에 저장해 주세요.",
  farTooLong: "글이 너무 길어서 넣지 않았어요.",
  meetupAdded: "새 만남을 다이어리에 저장했어요",
  meetupGone: "삭제된 만남이에요.",
  nothingToChange: "바꿀 내용이 없었어요.",
  archived: "보관했어요. 친구 목록 맨 아래에 있어요.",
  erased: "모든 데이터를 삭제했어요",
  deleteFailed: "삭제하지 못했어요. 다시 시도해 주세요",
  exported: "파일을 저장했어요",
  exportFailed: "파일을 내보내지 못했어요",
  backedUp: "백업을 저장했어요",
  backedUpInPart: "백업을 저장했지만 빠지거나 손상된 내용이 있어요. 설정에서 확인해 주세요.",
  backupFailed: "백업하지 못했어요",
  noRoomForCopy: "사본을 저장할 공간이 부족해요. 공간을 비우거나 다른 폴더를 선택해 주세요.",
  folderNameless:
    "이 폴더는 클라우드 드라이브처럼 파일 이름을 바꿔요. 이 기기나 메모리 카드의 폴더를 선택해 주세요.",
  folderUnwritable: "이 폴더에는 파일을 저장할 수 없어요. 다른 폴더를 선택해 주세요.",
  restored: "다이어리를 복원했어요",
  restoreFailed: "복원하지 못했어요",
  noRoomForPicture: "이미지를 저장할 공간이 부족해요. 공간을 비우거나 다른 위치를 선택해 주세요.",
  jobRunning: "백업이나 복원이 끝날 때까지 기다려 주세요.",
  fileUnreadable: "파일을 열지 못했어요",
  photosUnread: "열 수 없는 사진이 있어서 그 사진은 빼고 만남을 가져왔어요.",
};

import type { Catalogue } from "../en";

export const failure: Catalogue["failure"] = {
  unreadable: {
    title: "다이어리를 열지 못했어요",
    message:
      "바뀌거나 삭제된 내용은 없어요. 다시 시도해도 안 되면 저장 공간이 남아 있는지 확인하고 기기를 다시 시작해 주세요.",
  },
  damaged: {
    title: "다이어리가 손상됐어요",
    message:
      "파일의 일부를 읽을 수 없어요. 복구하면 나머지 내용과 사진을 새 다이어리로 옮기고, 손상된 파일은 따로 남겨 둬요.",
  },
  full: {
    title: "기기의 저장 공간이 부족해요",
    message: "다이어리를 열려면 공간이 조금 필요해요. 공간을 비운 뒤 다시 시도해 주세요.",
  },
  download: {
    title: "앱을 끝까지 내려받지 못했어요",
    message: "다이어리는 안전해요. 연결을 확인한 뒤 다시 시도해 주세요.",
  },
  newer: {
    title: "앱 업데이트가 필요해요",
    message:
      "더 새로운 버전의 Friend Meetup Log에서 쓴 다이어리예요. 앱을 업데이트하면 열 수 있어요. 바뀌거나 삭제된 내용은 없어요.",
  },
  busy: {
    title: "다이어리가 다른 탭에 열려 있어요",
    message: "다른 탭을 닫고 다시 시도해 주세요.",
  },
  repairStopsJob:
    "백업, 복원 또는 가져오기가 진행 중이에요. 복구하면 취소되니 끝난 뒤에 다시 시작해 주세요.",
  dismiss: "닫기",
  showDetails: "자세히 보기",
  hideDetails: "간단히 보기",
  recent: "최근 문제",
  detailsHint:
    "오류를 신고할 때 이 내용을 선택해서 복사해 주세요. 직접 쓴 글은 들어 있지 않고, 앱이 어디로도 보내지 않아요.",
  crash: {
    title: "문제가 생겼어요",
    message: "저장한 내용은 모두 다이어리에 그대로 있어요.",
  },
};

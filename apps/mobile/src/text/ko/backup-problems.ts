import type { BackupProblem } from "@meetup/backup";

export function causeOf(problem: BackupProblem): string {
  switch (problem.cause) {
    case "unreadable":
      return "파일을 읽지 못했어요. 이 기기에 복사한 뒤 다시 시도해 주세요.";
    case "notZip":
      return "ZIP 파일이 아니에요. ‘다이어리 백업’으로 만든 파일을 선택해 주세요.";
    case "cutShort":
      return "파일이 중간에 잘렸거나 끝부분이 손상됐어요. 다시 복사하거나 내려받아 주세요.";
    case "locked":
      return "암호가 걸린 ZIP 파일이에요. 압축을 풀고 암호 없이 다시 압축해 주세요.";
    case "notDiary":
      return "다이어리 백업이 아닌 ZIP 파일이에요. ‘다이어리 백업’으로 만든 파일을 선택해 주세요.";
    case "noCopy":
      return "이 폴더에는 온전한 사본이 없어요. 동기화가 끝난 뒤 Friend Meetup Log 폴더를 선택해 주세요.";
    case "unreadableFolder":
      return "폴더를 읽지 못했어요. 메모리 카드가 꽂혀 있는지 확인하거나 폴더를 이 기기로 복사해 주세요.";
    case "severalDiaries":
      return "ZIP 파일에 백업이 여러 개 들어 있어요. 압축을 풀고 하나만 다시 압축해 주세요.";
    case "notJson":
      return "diary.json이 올바른 UTF-8 JSON 파일이 아니에요. 수정하지 않은 사본으로 시도해 주세요.";
    case "newer":
      return "더 새로운 버전의 앱에서 만든 백업이에요. 앱을 업데이트한 뒤 다시 시도해 주세요.";
    case "damaged":
      return `백업이 손상됐어요. ${problem.entry} 파일의 체크섬이 맞지 않아요. 다른 사본으로 시도해 주세요.`;
    case "unsupportedMethod":
      return `${problem.entry} 파일이 흔치 않은 방식으로 압축돼 있어요. 기본 설정으로 다시 압축해 주세요.`;
    case "entryTooLarge":
      return `${problem.entry} 파일이 너무 커요. ${problem.limit / 1_000_000}MB까지 읽을 수 있어요.`;
    case "archiveTooLarge":
      return "ZIP 파일이 너무 커요. 압축을 풀면 다이어리라고 보기 어려운 크기예요.";
    case "missingSection":
      return `diary.json에 올바른 ‘${problem.section}’ 항목이 없어요.`;
  }
}

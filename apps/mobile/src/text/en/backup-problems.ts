import type { BackupProblem } from "@meetup/backup";

export function causeOf(problem: BackupProblem): string {
  switch (problem.cause) {
    case "unreadable":
      return "The file couldn't be read. Copy it to this device, then try again.";
    case "notZip":
      return "This is not a ZIP file. Choose the file that Back up diary made.";
    case "cutShort":
      return "The file is cut short, or its end is damaged. Copy or download it again.";
    case "locked":
      return "This ZIP has a password. Unzip it, and zip it again without one.";
    case "notDiary":
      return "This ZIP is not a diary backup. Choose the file that Back up diary made.";
    case "noCopy":
      return "This folder holds no complete copy. Choose the one called Friend Meetup Log, once your sync app has finished.";
    case "unreadableFolder":
      return "The folder couldn't be read. Check that its card is in, or copy it to this device.";
    case "severalDiaries":
      return "This ZIP holds several backups. Unzip it, and zip one of them by itself.";
    case "notJson":
      return "Its diary.json is not valid JSON in UTF-8. Try a copy that wasn't edited.";
    case "newer":
      return "A newer version of the app made this backup. Update the app, then try again.";
    case "damaged":
      return `The backup is damaged: ${problem.entry} fails its checksum. Try another copy.`;
    case "unsupportedMethod":
      return `${problem.entry} is compressed in an unusual way. Zip it again with standard settings.`;
    case "entryTooLarge":
      return `${problem.entry} is too large: the limit is ${problem.limit / 1_000_000} MB.`;
    case "archiveTooLarge":
      return "This ZIP is too large: it unpacks to far more than a diary does.";
    case "missingSection":
      return `Its diary.json has no valid “${problem.section}”.`;
  }
}

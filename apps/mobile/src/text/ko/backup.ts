import type { RestoreSummary } from "@meetup/backup";
import type { Catalogue } from "../en";
import { causeOf } from "./backup-problems";
import { copy } from "./copy";
import { figure, friendCount, listOf, marked, meetupCount, photoCount } from "./grammar";

function additions({ meetups, friends, photos, purposes }: RestoreSummary): string {
  const items = [
    meetups > 0 && meetupCount(meetups),
    friends > 0 && friendCount(friends),
    photos > 0 && photoCount(photos),
    purposes > 0 && `목적 ${figure(purposes)}개`,
  ];
  return marked(listOf(items.filter((item) => item !== false)), "을");
}

export const backup: Catalogue["backup"] = {
  copy,
  section: "백업",
  backUp: "다이어리 백업",
  lastBackup: "마지막 백업",
  never: "아직 백업하지 않았어요",
  madeAt: (date, time) => `${date} ${time}`,
  restoreFrom: "백업에서 복원",
  note: "백업은 다이어리 전체와 사진을 담은 파일 하나예요. 컴퓨터나 드라이브처럼 이 휴대폰이 아닌 곳에도 보관해 두세요.",
  notDownloads:
    "Android에서는 다운로드 폴더를 선택할 수 없어요. 문서 폴더나 직접 만든 폴더를 선택해 주세요.",
  newerMeetups: (count) => `마지막 백업 이후에 추가되거나 바뀐 만남이 ${figure(count)}개 있어요`,
  unsavedMeetups: (count) => `${meetupCount(count)}가 이 기기에만 있어요`,
  hasReport: "확인할 백업 결과가 있어요",
  due: "백업할 때가 됐어요",
  restore: "복원",
  jobs: {
    backUp: "백업하는 중…",
    check: "백업을 확인하는 중…",
    restore: "복원하는 중…",
    export: "내보내는 중…",
  },
  keepOpen: "끝날 때까지 앱을 열어 두세요.",

  holds: ({ meetups, friends, photos }) =>
    `${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}이 들어 있어요. 이 기기가 아닌 곳에도 보관해 두세요.`,
  notMade: "백업 파일은 만들어지지 않았어요.",
  backupFaults: {
    full: "저장 공간이 부족해요. 공간을 비우거나 다른 위치를 선택해 주세요.",
    damaged: "이 기기의 다이어리가 손상됐어요.",
    unknown: "다시 시도하거나 다른 위치를 선택해 주세요.",
  },

  review: {
    adds: (summary) => `${additions(summary)} 추가해요.`,
    refills: (count) => `없어졌거나 손상된 ${photoCount(count)}을 되살려요.`,
    rejoins: (count) =>
      `백업 이후 수정하지 않은 ${meetupCount(count)}에 삭제된 친구나 목적을 다시 넣어요.`,
  },
  restored: {
    adds: (summary) => `${additions(summary)} 추가했어요.`,
    refills: (count) => `없어졌거나 손상된 ${photoCount(count)}을 되살렸어요.`,
    rejoins: (count) => `${meetupCount(count)}에 삭제된 친구나 목적을 다시 넣었어요.`,
  },
  took: (count) => `서로 다른 항목 ${figure(count)}개는 백업의 내용으로 바꿨어요.`,
  combined: (count) => `서로 다른 항목 ${figure(count)}개는 내 기록에 빠진 내용을 채웠어요.`,
  kept: (count) => `서로 다른 항목 ${figure(count)}개는 내 기록을 그대로 뒀어요.`,
  nothingToAdd: "추가할 내용이 없어요. 다이어리에 이미 모두 있어요.",
  withoutFile: (count) => `${photoCount(count)}은 백업에 파일이 없어서 빈 칸으로 보여요.`,
  damagedPhotos: (count) =>
    `${photoCount(count)}은 백업의 파일이 잘리거나 손상되어 일부만 보일 수 있어요.`,
  cause: causeOf,
  restoreFaults: {
    full: "이 기기의 저장 공간이 부족해요. 공간을 비운 뒤 다시 시도해 주세요.",
    damaged: "이 기기의 다이어리가 손상됐어요. 복구한 뒤 다시 시도해 주세요.",
    unknown: "다이어리에 저장하지 못했어요. 다시 시도해 주세요.",
  },
  unchanged: "다이어리는 바뀌지 않았어요.",
};

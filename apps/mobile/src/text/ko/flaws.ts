import type { Flaw } from "@meetup/backup";
import type { Catalogue } from "../en";
import { figure, photoCount } from "./grammar";

function subjectOf({ kind, name }: Flaw, date: string | null): string {
  const quoted = name === "" ? "" : ` ‘${name}’`;
  const meetup = `${date === null ? "" : `${date} `}만남${quoted}`;
  const isKnown = name !== "" || date !== null;
  const subjects: Record<Flaw["kind"], string> = {
    profile: "내 캐릭터와 설정",
    friends: `친구${quoted}`,
    friendMerges: "두 친구를 합친 기록",
    purposes: `목적${quoted}`,
    meetups: meetup,
    meetupFriends: isKnown ? `${meetup}의 친구` : "사라진 만남의 친구",
    photos: isKnown ? `${meetup}의 사진` : "사라진 만남의 사진",
  };
  return subjects[kind];
}

const FATES: Record<Flaw["fate"], string> = {
  repaired: "복구됨",
  leftOut: "제외됨",
  missing: "없음",
  damaged: "손상됨",
};

export const flaws: Catalogue["flaws"] = {
  counts: {
    missing: (count) =>
      `${photoCount(count)}은 이 기기에 없거나 읽을 수 없어서 백업에 넣지 못했어요.`,
    damaged: (count) => `${photoCount(count)}은 손상된 상태 그대로 백업에 넣었어요.`,
    repaired: (count) => `기록 ${figure(count)}개를 복구했어요.`,
    leftOut: (count) => `기록 ${figure(count)}개는 복구할 수 없어서 제외했어요.`,
  },
  keepEarlier: "이전 백업을 지우지 마세요. 복원하면 되찾을 수도 있어요.",
  named: (flaw, date) => `${subjectOf(flaw, date)}: ${FATES[flaw.fate]}`,
};

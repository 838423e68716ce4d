import { BUILT_IN_PURPOSES, indexOrigins, NEW_FRIEND, type Friend } from "@meetup/model";
import {
  collect,
  createPlanner,
  namesOneOf,
  NO_CHOICES,
  parseText,
  presentIn,
  type Choices,
  type DiaryFacts,
  type ImportFile,
  type ImportPlan,
  type SheetLayout,
} from "../src/index.ts";

/** Noon on 21 January 2027, on a device in Los Angeles. */
export const PRESENT = presentIn("America/Los_Angeles", Date.UTC(2027, 0, 21, 20));

export function friendCalled(name: string): Friend {
  const stamps = { createdAt: "", updatedAt: "" };
  return { ...NEW_FRIEND, id: `id of ${name}`, name, colorIndex: 0, faceIndex: 0, ...stamps };
}

interface Options extends Partial<Choices>, Partial<DiaryFacts> {
  layout?: SheetLayout;
  /** Keys of people to tick. */
  tick?: string[];
}

export interface Preview extends ImportPlan {
  file: ImportFile;
  /** Each meetup as "time | friends | purpose | place | memo", without empty ends. */
  rows: string[];
  counts: Record<string, number>;
}

export async function preview(
  content: string | Uint8Array,
  options: Options = {},
): Promise<Preview> {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const reader = parseText(bytes, PRESENT)(options.layout, namesOneOf(options.friends ?? []));
  const file = await collect(reader, async () => undefined);
  const ticks = new Map(options.tick?.map((key) => [key, true]));
  const diary = {
    friends: [],
    friendMerges: [],
    origins: indexOrigins([]),
    purposes: BUILT_IN_PURPOSES,
    meetups: [],
    ...options,
  };
  const plan = createPlanner(file, diary)({ ...NO_CHOICES, ticks, ...options });
  const rows = plan.meetups.map(({ entry, friends, purpose }) =>
    [
      entry.startAt,
      friends.map(({ name }) => name).join(" + "),
      purpose.label,
      entry.place,
      entry.memo,
    ]
      .join(" | ")
      .replace(/( \| )+$/, ""),
  );
  const counts = Object.fromEntries([...plan.remarks].map(([remark, all]) => [remark, all.length]));
  return { ...plan, file, rows, counts };
}

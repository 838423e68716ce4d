import { z } from "zod/mini";
import { dayKey, twoDigits } from "../day-key.ts";
import {
  BLANK_ENTRY,
  joinLines,
  USUAL_TIME,
  type Entry,
  type LeftOut,
  type Reader,
} from "../entry.ts";
import { plainText } from "../plain-text.ts";
import { checkEntryCount, checkSeparators, ImportError } from "../problems.ts";

const PHOTO_ASSET = 1;

const backupSchema = z.object({
  dayEntries: z.array(z.unknown()),
  tags: z.array(
    z.object({ id: z.number(), name: z.string(), id_tag_group: z.nullish(z.number()) }),
  ),
  tag_groups: z.nullish(z.array(z.object({ id: z.number(), name: z.string() }))),
  assets: z.nullish(z.array(z.object({ id: z.number(), type: z.number(), checksum: z.string() }))),
});

const entrySchema = z.object({
  year: z.int(),
  /** From 0. */
  month: z.int(),
  day: z.int(),
  /** -1 in an entry with no time. */
  hour: z._default(z.int().check(z.lte(23)), -1),
  minute: z._default(z.int().check(z.lte(59)), 0),
  note_title: z.nullish(z.string()),
  note: z.nullish(z.string()),
  tags: z.nullish(z.array(z.number())),
  assets: z.nullish(z.array(z.number())),
});

function decode(base64: string): z.infer<typeof backupSchema> {
  try {
    const binary = atob(base64.replace(/\s+/g, ""));
    const bytes = new Uint8Array(binary.length);
    for (let at = 0; at < bytes.length; at += 1) bytes[at] = binary.charCodeAt(at);
    const json = new TextDecoder().decode(bytes);
    for (const mark of ",[{") checkSeparators(json, mark);
    return backupSchema.parse(JSON.parse(json));
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError({ cause: "damaged" }, error);
  }
}

/** `photoFiles` are the names of the files under `assets/photos/`. */
export function readDaylioBackup(base64: string, photoFiles: Iterable<string>): Reader {
  const { dayEntries, tags, tag_groups: groups, assets } = decode(base64);
  checkEntryCount(dayEntries.length);
  const tagNames = new Map(tags.map(({ id, name }) => [id, name]));
  const files = new Map([...photoFiles].map((name) => [name.replace(/^.*\/|\.\w+$/g, ""), name]));
  const assetsById = new Map(assets?.map((asset) => [asset.id, asset]));

  function entryOf(value: unknown): Entry | LeftOut {
    const { data } = entrySchema.safeParse(value);
    if (!data) return { row: null, startAt: null, memo: "", omission: "unreadable" };
    const memo = joinLines(plainText(data.note_title ?? ""), plainText(data.note ?? ""));
    const day = dayKey(data.year, data.month + 1, data.day);
    if (!day) return { row: null, startAt: null, memo, omission: "noDate" };

    const time = `${twoDigits(data.hour)}:${twoDigits(Math.max(0, data.minute))}`;
    const names = (data.tags ?? []).flatMap((id) => tagNames.get(id) ?? []);
    const wanted = (data.assets ?? [])
      .map((id) => assetsById.get(id))
      .filter((asset) => !asset || asset.type === PHOTO_ASSET);
    const photos = wanted.flatMap((asset) => (asset && files.get(asset.checksum)) ?? []);
    return {
      ...BLANK_ENTRY,
      startAt: `${day}T${data.hour < 0 ? USUAL_TIME : time}`,
      names,
      labels: names,
      memo,
      photos,
      changes: photos.length < wanted.length ? ["missingPhoto"] : [],
    };
  }

  const members = new Map(
    groups?.map(({ id, name }) => [id, { title: name, names: new Array<string>() }]),
  );
  for (const tag of tags) members.get(tag.id_tag_group ?? -1)?.names.push(tag.name);
  return {
    kind: "daylio",
    groups: [...members.values()],
    *read() {
      // Daylio writes the newest first.
      for (const value of [...dayEntries].reverse()) yield entryOf(value);
    },
  };
}

import { COLOR_COUNT, FACE_COUNT } from "../limits.ts";
import { friendSchema } from "../records/friend.ts";
import type { Look } from "../views.ts";
import { checkForm, type Checked } from "./check.ts";

/** A friend, or the diary's owner, in the editor. */
export interface CharacterDraft extends Look {
  name: string;
}

const characterSchema = friendSchema.pick({ name: true, colorIndex: true, faceIndex: true });

export function checkCharacter(draft: CharacterDraft): Checked<CharacterDraft> {
  return checkForm(characterSchema, draft);
}

function leastUsed(choices: number, used: readonly number[]): number {
  const counts = Array.from({ length: choices }, (_, i) => used.filter((n) => n === i).length);
  return counts.indexOf(Math.min(...counts));
}

/** A new friend starts with the colour and the face that fewest others have. */
export function newCharacter(others: readonly Look[]): CharacterDraft {
  return {
    name: "",
    colorIndex: leastUsed(
      COLOR_COUNT,
      others.map((other) => other.colorIndex),
    ),
    faceIndex: leastUsed(
      FACE_COUNT,
      others.map((other) => other.faceIndex),
    ),
  };
}

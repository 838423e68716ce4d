import { foldText } from "@meetup/model";
import { wordLists } from "../vocabulary.ts";

/** From 1, by each folded name and each abbreviation of it. */
export const MONTHS = new Map(
  wordLists((words) => words.months).flatMap((names) =>
    names
      .map(foldText)
      .flatMap((name, index) =>
        [...name].slice(2).map((_, extra) => [name.slice(0, 3 + extra), index + 1] as const),
      ),
  ),
);

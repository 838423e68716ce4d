import type { MeetupDraft, Problems } from "@meetup/model";
import { useRef, type RefObject } from "react";
import type { ViewInstance } from "react-native";
import type { ScrollHandle } from "../../../device/keyboard";
import { SPACE } from "../../../theme/tokens";

type FieldName = keyof MeetupDraft;

const TOP_TO_BOTTOM: readonly FieldName[] = [
  "friendIds",
  "purposeId",
  "date",
  "time",
  "place",
  "photos",
  "memo",
];

export interface FieldScroll {
  page: RefObject<ScrollHandle | null>;
  /** The `ref` for the view around these fields. */
  anchor(...fields: FieldName[]): (view: ViewInstance | null) => void;
  showFirst(problems: Problems<MeetupDraft>): void;
}

export function useFieldScroll(): FieldScroll {
  const page = useRef<ScrollHandle>(null);
  const views = useRef<Partial<Record<FieldName, ViewInstance | null>>>({});
  return {
    page,
    anchor:
      (...fields) =>
      (view) => {
        for (const field of fields) views.current[field] = view;
      },
    showFirst: (problems) => {
      const first = TOP_TO_BOTTOM.find((field) => problems[field]);
      // Measured now: a browser reports no layout change for a view that has only moved.
      if (first)
        views.current[first]?.measure((_x, y) => page.current?.scrollTo({ y: y - SPACE.l }));
    },
  };
}

import type { Names, Question } from "../shapes";
import { common, question } from "./common";
import { meetupCount } from "./grammar";

export const purposes = {
  title: "Purposes",
  builtIn: "Built in",
  /** In the order of `BUILT_IN_PURPOSES`. */
  names: [
    "Meal",
    "Coffee",
    "Drinks",
    "Study",
    "Hobby",
    "Travel",
    "Celebration",
    "Other",
  ] satisfies Names,
  add: "Add purpose",
  newTitle: "New purpose",
  editTitle: "Edit purpose",
  label: "Label",
  deleteQuestion: (label: string, count: number): Question =>
    question(
      `Delete ${label}?`,
      count === 0 ? "No meetup has this purpose." : `${meetupCount(count)} will move to "Other".`,
      common.delete,
    ),
};

import type { Question } from "../../text/shapes";
import { ask } from "./ask";

export const confirm = async (question: Question): Promise<boolean> =>
  (await ask(question)) === "confirm";

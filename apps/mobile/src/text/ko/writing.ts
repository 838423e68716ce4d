import type { Catalogue } from "../en";
import { figure } from "./grammar";

export const writing: Catalogue["writing"] = {
  language: "ko",
  fitsLora: false,
  figure,
  series: (parts) => parts.join(", "),
  line: (parts) => parts.join(" · "),
};

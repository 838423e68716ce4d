import type { Catalogue } from "../en";
import { figure } from "./grammar";

export const writing: Catalogue["writing"] = {
  language: "es",
  fitsLora: true,
  figure,
  series: (parts) => parts.join(", "),
  line: (parts) => parts.join(" · "),
};

import { question } from "./common";

export const setAside = {
  export: "Export the diary set aside",
  hint: "The damaged file from before a repair, for an expert to look at.",
  exported:
    "The ZIP holds the damaged file as it was, and any photos that lost their meetup. It is not a backup.",
  delete: "Delete the diary set aside",
  deleteQuestion: question(
    "Delete the diary set aside?",
    "It is deleted for good, with any photos that lost their meetup. The diary you use now is not affected.",
    "Delete",
  ),
};

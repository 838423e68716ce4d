import type { ReactNode } from "react";
import { Announcement } from "../../../components/controls/Announcement";
import { useText } from "../../../text/catalogue";
import type { Skipped } from "./use-quick-add";

/** Says whom the last list would have doubled. */
export function NotAdded({ known, repeated }: Skipped): ReactNode {
  const text = useText();
  const lines = [
    known.length > 0 && text.friends.alreadyHere(known),
    repeated.length > 0 && text.friends.repeated(repeated),
  ].filter(Boolean);
  return lines.length > 0 && <Announcement tone="secondary" message={lines.join("\n")} />;
}

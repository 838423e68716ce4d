import type { ReactNode } from "react";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { useUnmatchedWordsQuery } from "../../../state/queries/browsing";
import { useText } from "../../../text/catalogue";

export function NoMatch({ search }: { search: string }): ReactNode {
  const { list } = useText();
  const { data: words } = useUnmatchedWordsQuery(search);
  // The space holds the second line open, so that the first doesn't move when it arrives.
  const reason = words?.length ? list.nothingHas(words) : "\u00a0";
  return <EmptyNote message={`${list.noMatch}\n${reason}`} />;
}

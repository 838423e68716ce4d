import type { ReactNode } from "react";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { BackButton, Header } from "../../components/screen/Header";
import { Screen } from "../../components/screen/Screen";
import { usePhotoCountQuery } from "../../state/queries/albums";
import { useFriendIfAny } from "../../state/queries/friends";
import { useText, type Catalogue } from "../../text/catalogue";
import type { ScreenProps } from "../routes";
import { AlbumGrid } from "./AlbumGrid";

function titleOf(words: Catalogue["album"], year?: number, name?: string): string {
  if (year === undefined) return name ? words.ofFriend(name) : words.heading;
  return name ? words.ofYearWith(year, name) : words.ofYear(year);
}

export function AlbumScreen({ route }: ScreenProps<"Album">): ReactNode {
  const text = useText();
  const { album } = route.params;
  const { data: count } = usePhotoCountQuery(album);
  const friend = useFriendIfAny(album.friendId ?? null);
  const title = titleOf(text.album, album.year, friend?.name);
  return (
    <Screen header={<Header title={title} leading={<BackButton />} />}>
      {count === 0 && <EmptyNote message={text.album.empty} />}
      {count !== undefined && count > 0 && <AlbumGrid album={album} count={count} />}
    </Screen>
  );
}

import type { ReactNode } from "react";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { BackButton, Header } from "../../components/screen/Header";
import { Screen } from "../../components/screen/Screen";
import { usePhotoCountQuery } from "../../state/queries/albums";
import { useFriendIfAny } from "../../state/queries/friends";
import { useText } from "../../text/catalogue";
import type { ScreenProps } from "../routes";
import { AlbumGrid } from "./AlbumGrid";

export function AlbumScreen({ route }: ScreenProps<"Album">): ReactNode {
  const text = useText();
  const { album } = route.params;
  const { data: count } = usePhotoCountQuery(album);
  const friend = useFriendIfAny("friendId" in album ? album.friendId : null);
  const friendTitle = friend ? text.album.ofFriend(friend.name) : text.album.heading;
  const title = "year" in album ? text.album.ofYear(album.year) : friendTitle;
  return (
    <Screen header={<Header title={title} leading={<BackButton />} />}>
      {count === 0 && <EmptyNote message={text.album.empty} />}
      {count !== undefined && count > 0 && <AlbumGrid album={album} count={count} />}
    </Screen>
  );
}

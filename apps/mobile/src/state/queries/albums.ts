import type { Album, AlbumPhoto } from "@meetup/model";
import { BRIEFLY, defineRead, type Reading } from "../cache/define-read";

/** Any number of columns up to six divides it, so a row of the grid never spans two pages. */
const PAGE = 60;
/** As many as the widest strip has room for. */
const NEWEST = 7;

export const usePhotoCountQuery = defineRead(
  ["meetups", "friends", "clock"],
  (diary, album: Album, now) => diary.albums.count(album, now),
).use;

const usePhotos = defineRead(
  ["meetups", "friends", "purposes", "clock"],
  (diary, { album, offset, limit }: { album: Album; offset: number; limit: number }, now) =>
    diary.albums.photos(album, offset, limit, now),
  BRIEFLY,
).use;

export function useNewestPhotos(album: Album): Reading<AlbumPhoto[]> {
  return usePhotos({ album, offset: 0, limit: NEWEST });
}

interface AlbumPage {
  /** By its place in the whole album. Undefined off this page, and while it is read. */
  photoAt(index: number): AlbumPhoto | undefined;
  isError: boolean;
}

/** The page that holds this photo. One that nothing shows any more is soon dropped. */
export function useAlbumPage(album: Album, index: number): AlbumPage {
  const offset = Math.floor(Math.max(index, 0) / PAGE) * PAGE;
  const { currentData, isError } = usePhotos({ album, offset, limit: PAGE });
  return { photoAt: (at) => currentData?.[at - offset], isError };
}

import { useWindowDimensions } from "react-native";
import { useColumns } from "../../components/hooks/use-columns";

export const FRIEND_TILE_GAP = 2;

/** Tiles widen with the text size, so that names stay whole. */
export function useFriendColumns(): ReturnType<typeof useColumns> {
  const { fontScale } = useWindowDimensions();
  return useColumns(66 * Math.max(1, fontScale), FRIEND_TILE_GAP);
}

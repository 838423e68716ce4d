import { useWindowDimensions } from "react-native";
import { roomForNames } from "../../../components/diary/scene-layout";
import { usePageWidth } from "../../../components/hooks/use-columns";
import { CHIP_TEXT_SCALE, TYPE } from "../../../theme/tokens";

/** Of a name in the scene. Null if they don't all fit there, and are listed under the title. */
export function useNameWidth(friends: readonly { name: string }[]): number | null {
  const textScale = Math.min(useWindowDimensions().fontScale, CHIP_TEXT_SCALE);
  const names = friends.map(({ name }) => name);
  return roomForNames(names, TYPE.small.fontSize * textScale, usePageWidth());
}

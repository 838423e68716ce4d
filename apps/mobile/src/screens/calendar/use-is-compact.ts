import { useWindowDimensions } from "react-native";

const ROOMY_HEIGHT = 700;

/** On a short screen, everything around the grid gives it room. */
export const useIsCompact = (): boolean => useWindowDimensions().height < ROOMY_HEIGHT;

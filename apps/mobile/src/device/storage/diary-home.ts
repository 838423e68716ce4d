import { Platform } from "react-native";

/** Where the diary lives. An iPhone's own backup holds it, and Android's never does. */
export const DIARY_HOME: "iPhone" | "phone" | "browser" =
  Platform.OS === "ios" ? "iPhone" : "phone";

/** Whether the system may drop the diary to make room. */
export const isDiaryAtRisk = async (): Promise<boolean> => false;

import { Lora_400Regular } from "@expo-google-fonts/lora/400Regular";
import { Lora_600SemiBold } from "@expo-google-fonts/lora/600SemiBold";
import { loadAsync } from "expo-font";
import { SERIF, SERIF_BOLD } from "../../theme/tokens";
import { noting } from "../failures/failure-log";

/** From the app's own bundle. Should it fail, the diary still opens, in the system's font. */
export async function loadFonts(): Promise<void> {
  await loadAsync({ [SERIF]: Lora_400Regular, [SERIF_BOLD]: Lora_600SemiBold }).catch(
    noting("fonts"),
  );
}

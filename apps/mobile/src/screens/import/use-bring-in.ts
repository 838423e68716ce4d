import { useNavigation } from "@react-navigation/native";
import { useAppDispatch } from "../../state/hooks";
import { startRestore } from "../../state/jobs/backup-jobs";
import { pickFile } from "../../state/jobs/import-jobs";

/** A restore asks for a file first, so that cancelling the picker leaves the user where they were. */
export function useBringIn(): { startImport(): unknown; restoreInSettings(): Promise<void> } {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return {
    startImport: () => navigation.navigate("Import"),
    restoreInSettings: async () => {
      const source = await dispatch(pickFile());
      if (!source) return;
      navigation.navigate("Settings");
      await dispatch(startRestore(source));
    },
  };
}

import { useNavigation } from "@react-navigation/native";
import { useAppDispatch } from "../../state/hooks";
import { startRestore } from "../../state/jobs/backup-jobs";
import { pickFile, takePickedFile } from "../../state/jobs/import-jobs";

/** Each asks for a file first, so that cancelling the picker leaves the user where they were. */
export function useBringIn(): Record<"startImport" | "restoreInSettings", () => Promise<void>> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return {
    startImport: async () => {
      if (await dispatch(pickFile())) navigation.navigate("Import");
    },
    restoreInSettings: async () => {
      if (!(await dispatch(pickFile()))) return;
      navigation.navigate("Settings");
      await dispatch(startRestore(dispatch(takePickedFile())));
    },
  };
}

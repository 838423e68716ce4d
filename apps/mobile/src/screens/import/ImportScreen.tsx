import type { Choices } from "@meetup/import";
import { StackActions, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { BackupCard } from "../../backup/BackupCard";
import { Button } from "../../components/controls/Button";
import { Header, HeaderAction } from "../../components/screen/Header";
import { Page } from "../../components/screen/Page";
import { Screen } from "../../components/screen/Screen";
import { useAppDispatch } from "../../state/hooks";
import { pickFile, writeImport } from "../../state/jobs/import-jobs";
import { cancelJob } from "../../state/jobs/run-job";
import { useText } from "../../text/catalogue";
import type { ScreenProps } from "../routes";
import { ImportForm } from "./ImportForm";
import { useImportFile } from "./use-import-file";

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
  const { common, importing } = useText();
  const dispatch = useAppDispatch();
  const { opened, problem, correct } = useImportFile();
  const [progress, setProgress] = useState<number | "stored" | null>(null);

  // Cancel and Back first stop an import that is under way, and keep the choices.
  usePreventRemove(typeof progress === "number", () => dispatch(cancelJob()));
  useEffect(() => {
    if (progress === "stored") navigation.popTo("Tabs", { screen: "Meetups" });
  }, [navigation, progress]);

  async function write(choices: Choices): Promise<void> {
    if (!opened || progress !== null) return;
    setProgress((await dispatch(writeImport(opened, choices, setProgress))) ? "stored" : null);
  }

  async function chooseAnother(): Promise<void> {
    if (await dispatch(pickFile())) navigation.dispatch(StackActions.replace("Import"));
  }

  const cancel = <HeaderAction label={common.cancel} onPress={() => navigation.goBack()} />;
  return (
    <Screen header={<Header title={importing.title} leading={cancel} />}>
      {opened ? (
        <ImportForm
          opened={opened}
          percent={progress === "stored" ? 100 : progress}
          onCorrect={(layout) => void correct(layout)}
          onImport={(choices) => void write(choices)}
        />
      ) : (
        <Page>
          <BackupCard
            title={problem ? importing.refused : importing.reading}
            lines={problem ? [importing.refusal(problem)] : []}
            isFailure={problem !== undefined}
          />
          {problem && (
            <Button
              look="filled"
              label={importing.chooseAnother}
              onPress={() => void chooseAnother()}
            />
          )}
        </Page>
      )}
    </Screen>
  );
}

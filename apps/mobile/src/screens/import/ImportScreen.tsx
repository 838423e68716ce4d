import { NO_CHOICES } from "@meetup/import";
import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { BackupCard } from "../../backup/BackupCard";
import { Header, HeaderAction } from "../../components/screen/Header";
import { Page } from "../../components/screen/Page";
import { Screen } from "../../components/screen/Screen";
import { confirm } from "../../device/dialogs/confirm";
import { useAppDispatch } from "../../state/hooks";
import { writeImport } from "../../state/jobs/import-jobs";
import { cancelJob } from "../../state/jobs/run-job";
import { useText } from "../../text/catalogue";
import type { ScreenProps } from "../routes";
import { ImportBar } from "./ImportBar";
import { ImportForm } from "./ImportForm";
import { Opening } from "./Opening";
import { useImportFile } from "./use-import-file";

export function ImportScreen({ navigation }: ScreenProps<"Import">): ReactNode {
  const { common, importing } = useText();
  const dispatch = useAppDispatch();
  const { opened, problem, isReading, isCorrected, choose, correct } = useImportFile();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [progress, setProgress] = useState<number | "stored" | null>(null);
  const isAsking = useRef(false);

  async function askToLeave(leave: () => void): Promise<void> {
    if (isAsking.current) return;
    isAsking.current = true;
    if (await confirm(common.discardQuestion)) leave();
    isAsking.current = false;
  }

  const isWriting = typeof progress === "number";
  const hasChoices = opened !== undefined && (choices !== NO_CHOICES || isCorrected === true);
  usePreventRemove(isWriting || (hasChoices && progress !== "stored"), ({ data }) => {
    // Cancel and Back first stop an import that is under way, and keep the choices.
    if (isWriting) dispatch(cancelJob());
    else void askToLeave(() => navigation.dispatch(data.action));
  });
  useEffect(() => {
    if (progress === "stored") navigation.popTo("Tabs", { screen: "Meetups" });
  }, [navigation, progress]);

  async function write(): Promise<void> {
    if (!opened || progress !== null) return;
    setProgress((await dispatch(writeImport(opened, choices, setProgress))) ? "stored" : null);
  }

  function chooseFile(): void {
    setChoices(NO_CHOICES);
    void choose();
  }

  const cancel = <HeaderAction label={common.cancel} onPress={() => navigation.goBack()} />;
  return (
    <Screen header={<Header title={importing.title} leading={cancel} />}>
      {opened ? (
        <ImportForm
          opened={opened}
          choices={choices}
          percent={progress === "stored" ? 100 : progress}
          onChange={setChoices}
          onCorrect={(layout) => void correct(layout)}
          onImport={() => void write()}
        />
      ) : (
        <>
          <Page>
            {problem && (
              <BackupCard
                title={importing.refused}
                lines={[importing.refusal(problem)]}
                isFailure
              />
            )}
            {isReading ? (
              <BackupCard title={importing.reading} lines={[]} />
            ) : (
              !problem && <Opening />
            )}
          </Page>
          {!isReading && (
            <ImportBar
              label={problem ? importing.chooseAnother : importing.choose}
              onPress={chooseFile}
            />
          )}
        </>
      )}
    </Screen>
  );
}

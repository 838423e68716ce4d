import type { OpenImport } from "@meetup/diary";
import type { FileSource } from "@meetup/files";
import { ImportError, type ImportProblem, type SheetLayout } from "@meetup/import";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { noteFailure, noting } from "../../device/failures/failure-log";
import { useAppDispatch } from "../../state/hooks";
import { startRestore } from "../../state/jobs/backup-jobs";
import { pickFile, readImport } from "../../state/jobs/import-jobs";
import { useText } from "../../text/catalogue";

interface Reading {
  opened?: OpenImport;
  problem?: ImportProblem;
  isReading?: boolean;
  /** Whether the user has changed how a spreadsheet is read. */
  isCorrected?: boolean;
}

interface ImportFileState extends Reading {
  choose(): Promise<void>;
  correct(layout: SheetLayout): Promise<void>;
}

function refusalOf(error: unknown): Reading {
  if (error instanceof ImportError) return { problem: error.problem };
  noteFailure("import", error);
  return { problem: { cause: "unreadable" } };
}

/** Asks for a file, reads it, and keeps it open while the screen is. A backup goes on to the restore. */
export function useImportFile(): ImportFileState {
  const text = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [reading, setReading] = useState<Reading>({});
  const [source, setSource] = useState<FileSource | null>(null);
  const corrections = useRef(0);

  // A change of language must not close the file and read it again.
  const read = useEffectEvent((picked: FileSource, signal: AbortSignal) =>
    dispatch(readImport(picked, text, signal)),
  );
  useEffect(() => {
    if (!source) return undefined;
    const controller = new AbortController();
    let isOurs = true;
    read(source, controller.signal).then(
      (opened) => {
        if (controller.signal.aborted) return;
        if (opened) return setReading({ opened });
        isOurs = false;
        navigation.dispatch(StackActions.popTo("Settings"));
        void dispatch(startRestore(source));
      },
      (error: unknown) => controller.signal.aborted || setReading(refusalOf(error)),
    );
    return () => {
      controller.abort();
      if (isOurs) source.close().catch(noting("import"));
    };
  }, [dispatch, navigation, source]);

  async function choose(): Promise<void> {
    const picked = await dispatch(pickFile());
    if (!picked) return;
    // A file from the cloud can arrive after the user has left.
    if (!navigation.isFocused()) return void picked.close().catch(noting("import"));
    setReading({ isReading: true });
    setSource(picked);
  }

  async function correct(layout: SheetLayout): Promise<void> {
    corrections.current += 1;
    const turn = corrections.current;
    const next = await reading.opened
      ?.withLayout(layout)
      .then((opened) => ({ opened, isCorrected: true }), refusalOf);
    if (next && turn === corrections.current) setReading(next);
  }

  return { ...reading, choose, correct };
}

import type { OpenImport } from "@meetup/diary";
import type { FileSource } from "@meetup/files";
import { ImportError, type ImportProblem, type SheetLayout } from "@meetup/import";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { noteFailure, noting } from "../../device/failures/failure-log";
import { useAppDispatch } from "../../state/hooks";
import { startRestore } from "../../state/jobs/backup-jobs";
import { readImport, takePickedFile } from "../../state/jobs/import-jobs";
import { useText } from "../../text/catalogue";

type Reading = { opened?: OpenImport; problem?: ImportProblem };

function refusalOf(error: unknown): Reading {
  if (error instanceof ImportError) return { problem: error.problem };
  noteFailure("import", error);
  return { problem: { cause: "unreadable" } };
}

/** Reads the picked file, and keeps it open while the screen is. A backup goes on to the restore. */
export function useImportFile(): Reading & { correct(layout: SheetLayout): Promise<void> } {
  const text = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [reading, setReading] = useState<Reading>({});
  const corrections = useRef(0);

  // The file can be taken only once, so a change of language must not read it again.
  const read = useEffectEvent((source: FileSource, signal: AbortSignal) =>
    dispatch(readImport(source, text, signal)),
  );
  useEffect(() => {
    const source = dispatch(takePickedFile());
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
  }, [dispatch, navigation]);

  async function correct(layout: SheetLayout): Promise<void> {
    corrections.current += 1;
    const turn = corrections.current;
    const next = await reading.opened?.withLayout(layout).then((opened) => ({ opened }), refusalOf);
    if (next && turn === corrections.current) setReading(next);
  }

  return { ...reading, correct };
}

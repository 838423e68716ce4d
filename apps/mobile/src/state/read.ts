import type { Diary } from "@meetup/diary";
import type { WallTime } from "@meetup/model";
import { copyWithStructuralSharing, skipToken } from "@reduxjs/toolkit/query";
import { use, useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import { noteFailure } from "../device/failures/failure-log";
import { cache, type Revisions, type Table } from "./cache";
import { useAppDispatch, useAppSelector } from "./hooks";
import { ReaderContext } from "./reader";
import type { AppState, AppThunk } from "./store";

/** A result that depends on `now` names the "clock" table. `cached` is this read for another argument. */
type Query<Arg, Data> = (
  diary: Diary,
  arg: Arg,
  now: WallTime,
  cached: (arg: Arg) => Data | undefined,
) => Promise<Data>;

interface Options {
  skip?: boolean;
  /** The screen can do without it, so a failure doesn't take the screen over. */
  isOptional?: boolean;
}

export interface Reading<Data> {
  /** The latest result, which stays while the next argument is read. */
  data: Data | undefined;
  /** The latest result for this argument. */
  currentData: Data | undefined;
  isError: boolean;
}

export interface Read<Arg, Data> {
  use(this: void, arg: Arg, options?: Options): Reading<Data>;
  /** For outside React. Resolves to undefined if the read fails. */
  fetch(arg: Arg): AppThunk<Promise<Data | undefined>>;
}

interface Ask<Arg> {
  arg: Arg;
  revision: number;
}

interface Held<Data> {
  key: string;
  revision: number;
  result: Data;
  /** The result, with whatever didn't change taken from the one before, so that it isn't redrawn. */
  data: Data;
}

/** Long enough to page back and forth, short enough that a long browse holds little. */
export const BRIEFLY = 5;

/** A cached read of the diary, which a screen in view makes again when one of `tables` changes. */
export function defineRead<Data, Arg = void>(
  name: string,
  tables: readonly Table[],
  read: Query<Arg, Data>,
  keepSeconds = 60,
): Read<Arg, Data> {
  const revisionOf = (revisions: Revisions): number =>
    tables.reduce((sum, table) => sum + revisions[table], 0);

  const endpoint = cache.injectEndpoints({
    endpoints: (build) => ({
      [name]: build.query<Data, Ask<Arg>>({
        keepUnusedDataFor: keepSeconds,
        // RTK Query has no type parameters for the state and `extra`; `createStore` sets both.
        queryFn: ({ arg, revision }, { extra, getState }) => {
          const state = getState() as AppState;
          const cached = (other: Arg): Data | undefined =>
            entryOf(state, { arg: other, revision }).data;
          return read(extra as Diary, arg, state.now, cached).then(
            (data) => ({ data }),
            (error: unknown) => {
              noteFailure("read", error);
              return { error: "failed" as const };
            },
          );
        },
      }),
    }),
  }).endpoints[name];
  if (!endpoint) throw new Error(`The read ${name} was not added`);
  const { initiate, select } = endpoint;

  function entryOf(state: AppState, ask: Ask<Arg>): { data?: Data; isError: boolean } {
    return select(ask)(state);
  }

  function useRead(arg: Arg, { skip = false, isOptional = false }: Options = {}): Reading<Data> {
    const dispatch = useAppDispatch();
    const reader = use(ReaderContext);
    const revision = useAppSelector((state) => revisionOf(reader?.revisions ?? state.revisions));
    const key = JSON.stringify([arg]);
    const selectEntry = select(skip ? skipToken : { arg, revision });
    const result = useAppSelector((state) => selectEntry(state).data);
    const isError = useAppSelector((state) => selectEntry(state).isError);

    const subscribe = useEffectEvent(() => dispatch(initiate({ arg, revision })).unsubscribe);
    useEffect(() => (skip ? undefined : subscribe()), [key, revision, skip]);

    const [before, hold] = useState<Held<Data>>();
    let held = before;
    if (
      result !== undefined &&
      (result !== held?.result || key !== held.key || revision !== held.revision)
    ) {
      held = { key, revision, result, data: copyWithStructuralSharing(before?.data, result) };
      hold(held);
    }

    const isStale = !skip && held !== undefined && held.revision !== revision;
    const trouble = isError ? "failed" : isStale ? "stale" : null;
    const report = isOptional ? undefined : reader?.report;
    useLayoutEffect(() => (trouble ? report?.(trouble) : undefined), [report, trouble]);

    return { data: held?.data, currentData: held?.key === key ? held.data : undefined, isError };
  }

  return {
    use: useRead,
    fetch: (arg) => async (dispatch, getState) => {
      const reading = dispatch(initiate({ arg, revision: revisionOf(getState().revisions) }));
      const { data } = await reading;
      reading.unsubscribe();
      return data;
    },
  };
}

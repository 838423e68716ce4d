import type { Diary } from "@meetup/diary";
import type { WallTime } from "@meetup/model";
import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { useAppDispatch, useAppSelector, useDiary } from "../hooks";
import type { AppThunk } from "../store";
import { keepUnchanged } from "./keep-unchanged";
import { createReadCache, type ReadCache, type Hold } from "./read-cache";
import type { Revisions, Table } from "./revisions";
import { ScreenReadsContext } from "./screen-reads";

/** A result that depends on `now` names the "clock" table. `cached` is this read for another argument. */
type Query<Arg, Data> = (
  diary: Diary,
  arg: Arg,
  now: WallTime,
  cached: (arg: Arg) => Data | undefined,
) => Promise<Data>;

export interface ReadOptions {
  skip?: boolean;
  /** The screen can do without it, so a failure doesn't take the screen over. */
  isOptional?: boolean;
}

export interface Reading<Data> {
  /** The latest result, which stays while the next argument is read. */
  data: Data | undefined;
  /** The latest result for this argument. */
  currentData: Data | undefined;
  /** Whether the diary has changed since these were read. */
  isStale: boolean;
  isError: boolean;
}

export interface Read<Arg, Data> {
  use(this: void, arg: Arg, options?: ReadOptions): Reading<Data>;
  /** For outside React. Resolves to undefined if the read fails. */
  fetch(arg: Arg): AppThunk<Promise<Data | undefined>>;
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

const keyOf = (arg: unknown): string => JSON.stringify([arg]);

/** A cached read of the diary, which a screen in view makes again when one of `tables` changes. */
export function defineRead<Data, Arg = void>(
  tables: readonly Table[],
  read: Query<Arg, Data>,
  keepSeconds = 60,
): Read<Arg, Data> {
  const revisionOf = (revisions: Revisions): number =>
    tables.reduce((sum, table) => sum + revisions[table], 0);

  const byDiary = new WeakMap<Diary, ReadCache<Data>>();
  function cacheFor(diary: Diary): ReadCache<Data> {
    const cache = byDiary.get(diary) ?? createReadCache<Data>(keepSeconds);
    byDiary.set(diary, cache);
    return cache;
  }

  function holdRead(arg: Arg, revision: number): AppThunk<Hold<Data>> {
    return (_dispatch, getState, diary) => {
      const cache = cacheFor(diary);
      const cached = (other: Arg): Data | undefined => cache.get(revision + keyOf(other))?.data;
      return cache.hold(revision + keyOf(arg), () => read(diary, arg, getState().now, cached));
    };
  }

  function useRead(
    arg: Arg,
    { skip = false, isOptional = false }: ReadOptions = {},
  ): Reading<Data> {
    const dispatch = useAppDispatch();
    const cache = cacheFor(useDiary());
    const screenReads = use(ScreenReadsContext);
    const revision = useAppSelector((state) =>
      revisionOf(screenReads?.revisions ?? state.revisions),
    );
    const key = keyOf(arg);
    const outcome = useSyncExternalStore(cache.subscribe, () =>
      skip ? undefined : cache.get(revision + key),
    );
    const result = outcome?.data;
    const isError = outcome?.isError ?? false;

    const subscribe = useEffectEvent(() => dispatch(holdRead(arg, revision)).release);
    useEffect(() => (skip ? undefined : subscribe()), [key, revision, skip]);

    const [before, hold] = useState<Held<Data>>();
    let held = before;
    if (
      result !== undefined &&
      (result !== held?.result || key !== held.key || revision !== held.revision)
    ) {
      held = { key, revision, result, data: keepUnchanged(before?.data, result) };
      hold(held);
    }

    const isStale = !skip && held !== undefined && held.revision !== revision;
    const trouble = isError ? "failed" : isStale ? "stale" : null;
    const report = isOptional ? undefined : screenReads?.report;
    useLayoutEffect(() => (trouble ? report?.(trouble) : undefined), [report, trouble]);

    const currentData = held?.key === key ? held.data : undefined;
    return { data: held?.data, currentData, isStale, isError };
  }

  return {
    use: useRead,
    fetch: (arg) => async (dispatch, getState) => {
      const { settled, release } = dispatch(holdRead(arg, revisionOf(getState().revisions)));
      const { data } = await settled;
      release();
      return data;
    },
  };
}

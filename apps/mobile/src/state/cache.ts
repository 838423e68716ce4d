import type { Diary } from "@meetup/diary";
import { createApi, fakeBaseQuery, type BaseQueryApi } from "@reduxjs/toolkit/query/react";

/** A read names the tables that it draws on; a write names the tables that it changed. */
export const TABLES = ["profile", "friends", "purposes", "meetups"] as const;
export type Table = (typeof TABLES)[number];

/** Cached reads of the diary. Each area adds its own with `injectEndpoints`. */
export const cache = createApi({
  reducerPath: "reads",
  baseQuery: fakeBaseQuery<string>(),
  tagTypes: TABLES,
  endpoints: () => ({}),
});

export function fromDiary<Result, Arg>(
  read: (diary: Diary, arg: Arg) => Promise<Result>,
): (arg: Arg, api: BaseQueryApi) => Promise<{ data: Result } | { error: string }> {
  // RTK Query has no type parameter for `extra`; `createStore` passes the diary.
  return (arg, { extra }) =>
    read(extra as Diary, arg).then(
      (data) => ({ data }),
      (error: unknown) => ({ error: String(error) }),
    );
}

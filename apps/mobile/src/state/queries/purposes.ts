import type { Purpose, PurposeDraft } from "@meetup/model";
import { cache, fromDiary } from "../cache";
import { write, type Write } from "../write";

export const { usePurposesQuery } = cache.injectEndpoints({
  endpoints: (build) => ({
    purposes: build.query<Purpose[], void>({
      queryFn: fromDiary((diary) => diary.purposes.list()),
      providesTags: ["purposes"],
    }),
  }),
});

export const savePurpose = (purpose: PurposeDraft): Write =>
  write(["purposes"], (diary) => diary.purposes.save(purpose));

export const deletePurpose = (id: string): Write =>
  write(["purposes", "meetups"], (diary) => diary.purposes.delete(id));

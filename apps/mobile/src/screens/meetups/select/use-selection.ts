import type { MeetupFilter } from "@meetup/model";
import { useRoute } from "@react-navigation/native";
import { createContext, useState } from "react";
import { Keyboard } from "react-native";
import { tapLightly } from "../../../device/taps/haptics";
import { useAppDispatch, useAppSelector } from "../../../state/hooks";
import { useMeetupIdsQuery } from "../../../state/queries/selecting";
import { startSelecting, stopSelecting } from "../../../state/slices/selecting";

export interface Selection {
  isOn: boolean;
  /** The ticked meetups that are in the list, loaded or not. One that a search hides is never acted on. */
  ids: readonly string[];
  /** Whether all were ticked, even if a few have been unticked since. */
  hasTakenAll: boolean;
  isTicked(id: string): boolean;
  start(firstId?: string): void;
  toggle(id: string): void;
  tickAll(this: void): void;
  tickNone(this: void): void;
  stop(this: void): void;
}

export const SelectionContext = createContext<Selection | null>(null);

interface Ticks {
  ticked: ReadonlySet<string>;
  /** The list in which All was tapped. */
  allOf?: readonly string[];
}

export function useSelection(filter: Omit<MeetupFilter, "order"> | null): Selection {
  const dispatch = useAppDispatch();
  const { key } = useRoute();
  const isOn = useAppSelector(({ selecting }) => selecting.routeKey === key);
  const [{ ticked, allOf }, setTicks] = useState<Ticks>({ ticked: new Set() });
  const { currentData } = useMeetupIdsQuery(filter ?? {}, { skip: !isOn });
  const listed = isOn && filter ? currentData : undefined;
  const ids = listed?.filter((id) => ticked.has(id)) ?? [];

  return {
    isOn,
    ids,
    hasTakenAll: ids.length > 0 && (allOf === listed || ids.length === listed?.length),
    isTicked: (id) => ticked.has(id),
    start: (firstId) => {
      Keyboard.dismiss();
      tapLightly();
      setTicks({ ticked: new Set(firstId === undefined ? [] : [firstId]) });
      dispatch(startSelecting(key));
    },
    toggle: (id) =>
      setTicks((before) => {
        const next = new Set(before.ticked);
        if (!next.delete(id)) next.add(id);
        return { ...before, ticked: next };
      }),
    tickAll: () => setTicks({ ticked: new Set([...ticked, ...(listed ?? [])]), allOf: listed }),
    tickNone: () => {
      const shown = new Set(ids);
      setTicks({ ticked: new Set([...ticked].filter((id) => !shown.has(id))) });
    },
    stop: () => void dispatch(stopSelecting()),
  };
}

import type { MeetupFilter } from "@meetup/model";
import type { ReactElement, ReactNode } from "react";
import { useMeetupPages } from "../../../state/queries/meetup-pages";
import { rowsOf } from "./items";
import { MeetupItems } from "./MeetupItems";

/** A header is taken to fill most of the screen. */
const HEADER_HEIGHT = 600;

interface Props {
  filter: MeetupFilter;
  whenEmpty?: ReactNode;
  /** Drawn at once, without waiting for the rows. */
  header?: ReactElement;
  onScroll?(offset: number): void;
}

/** Some of the diary's meetups, grouped by month and read a page at a time. */
export function MeetupList({ filter, whenEmpty, header, onScroll }: Props): ReactNode {
  const { stretch, readBelow } = useMeetupPages({ filter });
  const items = stretch ? rowsOf(stretch) : [];
  if (items.length === 0 && !header) return stretch && whenEmpty;
  return (
    <MeetupItems
      items={items}
      header={header}
      headerHeight={header && HEADER_HEIGHT}
      onScroll={onScroll}
      onNearEnd={readBelow}
    />
  );
}

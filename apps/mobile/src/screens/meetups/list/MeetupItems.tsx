import type { MonthKey } from "@meetup/model";
import type { ReactElement, ReactNode } from "react";
import { RowList, type RowListProps } from "../../../components/lists/RowList";
import { useDeleteMeetup } from "../use-delete-meetup";
import { useOpenMeetup } from "../use-open-meetup";
import { isMeetup, isMonth, keyOf, kindOf, type Item } from "./items";
import { MeetupRow } from "./MeetupRow";
import { MonthHeading } from "./MonthHeading";

const ROW_HEIGHT = 120;

interface Props extends Omit<RowListProps<Item>, "keyOf" | "renderItem" | "rowHeight"> {
  /** To be marked in each row. */
  words?: readonly string[];
  /** With it, the headings are buttons, and stick. */
  onPressMonth?(month: MonthKey): void;
}

/** Draws any list of meetups. */
export function MeetupItems({ words, onPressMonth, ...list }: Props): ReactNode {
  const openMeetup = useOpenMeetup();
  const deleteMeetup = useDeleteMeetup();

  function renderItem(item: Item): ReactElement {
    if (isMonth(item)) return <MonthHeading month={item} onPress={onPressMonth} />;
    if (!isMeetup(item)) return item;
    return <MeetupRow meetup={item} words={words} onOpen={openMeetup} onDelete={deleteMeetup} />;
  }

  return (
    <RowList
      {...list}
      keyOf={keyOf}
      kindOf={kindOf}
      renderItem={renderItem}
      rowHeight={ROW_HEIGHT}
      stickyIndices={onPressMonth && list.items.flatMap((item, at) => (isMonth(item) ? at : []))}
    />
  );
}

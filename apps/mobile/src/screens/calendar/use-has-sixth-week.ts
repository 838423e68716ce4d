import { GRID_ROWS, monthGrid } from "@meetup/model";
import { useAppSelector } from "../../state/hooks";
import { useFormats } from "../../text/formats";

/** Whether the month in view has days in the grid's last row, where the Undo bar would hide them. */
export function useHasSixthWeek(): boolean {
  const month = useAppSelector(({ calendar }) => calendar.month);
  const { firstWeekday } = useFormats().locale;
  return monthGrid(month, firstWeekday).some(({ row }) => row === GRID_ROWS - 1);
}

import type { ReactNode } from "react";
import { CountChip } from "../../components/controls/CountChip";
import { Icon } from "../../components/controls/Icon";
import { useAppDispatch } from "../../state/hooks";
import { togglePhotos } from "../../state/slices/calendar";
import { useText } from "../../text/catalogue";

/** The month's photo count. It turns the days into their covers, and back. */
export function PhotosChip({ count, isOn }: { count: number; isOn: boolean }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  return (
    <CountChip
      count={count}
      label={text.calendar.photos(count)}
      accessibilityHint={text.calendar.photosHint}
      isOn={isOn}
      onPress={() => dispatch(togglePhotos())}
    >
      <Icon name="photo" size={22} tone={isOn ? "accent" : "text"} />
    </CountChip>
  );
}

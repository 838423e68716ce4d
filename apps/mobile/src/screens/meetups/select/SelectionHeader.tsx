import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../../components/hooks/use-announcement";
import { useIsInFront } from "../../../components/hooks/use-is-in-front";
import { Header, HeaderAction } from "../../../components/screen/Header";
import { onDismissKey } from "../../../device/dialogs/dismiss-key";
import { useText } from "../../../text/catalogue";
import type { Selection } from "./use-selection";

/** While it shows, Back does what Done does. */
export function SelectionHeader({ selection }: { selection: Selection }): ReactNode {
  const { ids, hasTakenAll, tickAll, tickNone, stop } = selection;
  const { selecting } = useText();
  const title = selecting.count(ids.length);
  const spoken = useAnnouncement(title, "changes");
  const dismiss = useEffectEvent(stop);
  const isInFront = useIsInFront();
  useEffect(() => (isInFront ? onDismissKey(() => dismiss()) : undefined), [isInFront]);

  return (
    <View {...spoken}>
      <Header
        title={title}
        leading={<HeaderAction label={selecting.done} onPress={stop} />}
        trailing={
          <HeaderAction
            label={hasTakenAll ? selecting.none : selecting.all}
            onPress={hasTakenAll ? tickNone : tickAll}
          />
        }
      />
    </View>
  );
}

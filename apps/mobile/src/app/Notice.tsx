import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Announcement } from "../components/controls/Announcement";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import { hideNotice, type NoticeMessage } from "../state/slices/notice";
import { useText, type Catalogue } from "../text/catalogue";
import { themedStyles } from "../theme/theme";
import { RADIUS, SPACE, TOUCH } from "../theme/tokens";

const SHOWN_MS = 6000;

function wordsOf(text: Catalogue, message: NoticeMessage): string {
  if (typeof message === "string") return text.notices[message];
  if ("sparedCount" in message) return text.selecting.lastFriendKept(message.sparedCount);
  return text.photos.problems(message.photoProblems).join("\n");
}

/** Just under the header, where no keyboard can cover it. */
export function Notice(): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const notice = useAppSelector((state) => state.notice);

  useEffect(() => {
    if (notice.message === null) return undefined;
    const timer = setTimeout(() => dispatch(hideNotice()), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [dispatch, notice]);

  if (notice.message === null) return null;
  return (
    <View style={[styles.place, { top: top + TOUCH + SPACE.l }]}>
      <View style={styles.notice}>
        <Announcement key={notice.serial} message={wordsOf(text, notice.message)} tone="onAccent" />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  place: {
    position: "absolute",
    left: SPACE.l,
    right: SPACE.l,
    alignItems: "center",
    pointerEvents: "none",
  },
  notice: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.card,
    backgroundColor: palette.text,
  },
}));

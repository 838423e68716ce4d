import type { AlbumPhoto } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { meetupTitle } from "../../text/wording";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import { Badge } from "../meetups/photos/Badge";
import { useOpenMeetup } from "../meetups/use-open-meetup";

/** When and where a photo is from. It opens that meetup, on that photo. */
export function Caption({ photo }: { photo: AlbumPhoto }): ReactNode {
  const text = useText();
  const openMeetup = useOpenMeetup();
  const day = useFormats().fullDate(photo.startAt);
  const title = meetupTitle(text, photo);
  return (
    <Touch
      label={text.writing.series([day, title])}
      accessibilityHint={text.album.captionHint}
      onPress={() => openMeetup(photo.meetupId, photo.order)}
      style={styles.target}
    >
      <Badge style={styles.badge}>
        <View style={styles.lines}>
          <Text kind="small" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {day}
          </Text>
          <Text
            kind="section"
            numberOfLines={2}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        <Icon name="right" tone="text" size={18} />
      </Badge>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { width: "100%", maxWidth: 360 },
  badge: {
    flexDirection: "row",
    gap: SPACE.m,
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.m,
    borderRadius: RADIUS.card,
  },
  lines: { flex: 1 },
  title: { textAlign: "left" },
});

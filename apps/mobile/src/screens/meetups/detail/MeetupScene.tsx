import { dateKeyOf, monthKeyOf, type MeetupDetail } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Scene } from "../../../components/diary/Scene";
import type { Figure } from "../../../components/diary/SceneFigure";
import { usePageWidth } from "../../../components/hooks/use-columns";
import { useBirthdays } from "../../../state/queries/calendar";
import { useText } from "../../../text/catalogue";
import { CHIP_TEXT_SCALE } from "../../../theme/tokens";
import { useOpenFriend } from "../../friends/use-open-friend";
import { useNameWidth } from "./use-name-width";

const LARGEST = { alone: 96, underPhotos: 56 };

const captionOf = (name: string) => (): ReactNode => (
  <Text kind="small" maxFontSizeMultiplier={CHIP_TEXT_SCALE} style={styles.name}>
    {name}
  </Text>
);

/** Who was there, around the purpose's thing. Each opens their page. */
export function MeetupScene({ meetup }: { meetup: MeetupDetail }): ReactNode {
  const { startAt, purposeId, friends, photos } = meetup;
  const text = useText();
  const openFriend = useOpenFriend();
  const width = usePageWidth();
  const celebrants = useBirthdays(monthKeyOf(startAt)).get(dateKeyOf(startAt)) ?? [];
  const { friendRemoved } = text.meetups;
  const nameWidth = useNameWidth(friends.length > 0 ? friends : [{ name: friendRemoved }]);
  const cast = friends.map((friend): Figure => {
    const { id, name } = friend;
    const wearsHat = celebrants.some((celebrant) => celebrant.id === id);
    const label = wearsHat ? text.calendar.birthdayOf(name) : name;
    const caption = nameWidth === null ? undefined : captionOf(name);
    return { look: friend, caption, wearsHat, press: { label, onPress: () => openFriend(id) } };
  });
  return (
    <Scene
      cast={cast.length > 0 ? cast : [{ look: null, caption: captionOf(friendRemoved) }]}
      nameWidth={nameWidth}
      purposeId={purposeId}
      tint={friends[0] ?? null}
      width={width}
      largest={photos.length > 0 ? LARGEST.underPhotos : LARGEST.alone}
    />
  );
}

const styles = StyleSheet.create({ name: { maxWidth: "100%", textAlign: "center" } });

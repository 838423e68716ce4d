import { dateKeyOf, monthKeyOf, type MeetupDetail } from "@meetup/model";
import type { ReactNode } from "react";
import { Scene } from "../../../components/diary/Scene";
import type { Figure } from "../../../components/diary/SceneFigure";
import { usePageWidth } from "../../../components/hooks/use-columns";
import { useBirthdays } from "../../../state/queries/calendar";
import { useText } from "../../../text/catalogue";
import { useOpenFriend } from "../../friends/use-open-friend";

const LARGEST = { alone: 96, underPhotos: 56 };

/** Who was there, around the purpose's thing. Each opens their page. */
export function MeetupScene({ meetup }: { meetup: MeetupDetail }): ReactNode {
  const { startAt, purposeId, friends, photos } = meetup;
  const text = useText();
  const openFriend = useOpenFriend();
  const width = usePageWidth();
  const celebrants = useBirthdays(monthKeyOf(startAt)).get(dateKeyOf(startAt)) ?? [];
  const cast = friends.map((friend): Figure => {
    const { id, name } = friend;
    const wearsHat = celebrants.some((celebrant) => celebrant.id === id);
    const label = wearsHat ? text.calendar.birthdayOf(name) : name;
    return { look: friend, name, wearsHat, press: { label, onPress: () => openFriend(id) } };
  });
  return (
    <Scene
      cast={cast.length > 0 ? cast : [{ look: null, name: text.meetups.friendRemoved }]}
      purposeId={purposeId}
      tint={friends[0] ?? null}
      width={width}
      largest={photos.length > 0 ? LARGEST.underPhotos : LARGEST.alone}
    />
  );
}

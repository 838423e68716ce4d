import type { Keepsake, Look, Profile } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Scene } from "../../components/diary/Scene";
import { roomForNames } from "../../components/diary/scene-layout";
import type { Figure } from "../../components/diary/SceneFigure";
import { useText } from "../../text/catalogue";
import { artOf } from "../../theme/character-art";
import { Collage, type CollageProps } from "./Collage";
import { Facts } from "./Facts";
import { TEXT_ROOM, titleSize } from "./fitting";
import { Lettering } from "./Lettering";
import { MonthBeads } from "./MonthBeads";
import { NAME_SIZE, NameList } from "./NameList";
import { inPoints, PICTURE_UNITS } from "./units";

/** More friends than this fill the scene by themselves. */
const MOST_BESIDE_ME = 2;

interface Props extends CollageProps {
  title: string;
  keepsake: Keepsake;
  me: Profile;
  isWithFriend: boolean;
}

const named = (look: Look & { name: string }): Figure => ({
  look,
  caption: (width) => (
    <Lettering kind="small" size={NAME_SIZE} room={width / inPoints(1)}>
      {look.name}
    </Lettering>
  ),
});

/** What is on the paper. Without photos the characters grow, and the months take their place. */
export function Picture({ title, keepsake, me, isWithFriend, ...collage }: Props): ReactNode {
  const text = useText();
  const { count, friendCount, friends, months, commonestPurposeId } = keepsake;
  const hasPhotos = collage.photos.length > 0;
  const tint = friends[0] ?? me;
  const width = inPoints(PICTURE_UNITS);
  const hosts = friends.length > MOST_BESIDE_ME ? [] : [{ look: me }];
  const names = [...hosts.map(() => ""), ...friends.map(({ name }) => name)];
  const nameWidth = isWithFriend ? null : roomForNames(names, inPoints(NAME_SIZE), width);
  const figures = friends.map((friend) => (nameWidth === null ? { look: friend } : named(friend)));
  const [withPhotos, without] = isWithFriend ? [28, 32] : [36, 52];
  return (
    <>
      <Scene
        cast={[...hosts, ...figures]}
        purposeId={commonestPurposeId}
        tint={tint}
        width={width}
        nameWidth={nameWidth}
        legend={!isWithFriend && nameWidth === null && <NameList friends={friends} />}
        largest={inPoints(hasPhotos ? 104 : 128)}
      >
        <View
          accessible
          style={[styles.heading, isWithFriend && styles.close, !hasPhotos && styles.airy]}
        >
          <Lettering
            kind="title"
            size={titleSize(title, hasPhotos ? withPhotos : without)}
            room={TEXT_ROOM}
          >
            {title}
          </Lettering>
          <Lettering kind="body" size={16} room={TEXT_ROOM}>
            {text.year.totals(count, isWithFriend ? 0 : friendCount)}
          </Lettering>
        </View>
      </Scene>
      <View style={styles.foot}>
        {hasPhotos ? (
          <Collage {...collage} />
        ) : (
          <MonthBeads months={months} color={artOf(tint).color.hex} />
        )}
        <Facts keepsake={keepsake} isWithFriend={isWithFriend} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: "center",
    justifyContent: "center",
    gap: inPoints(2),
    paddingTop: inPoints(22),
  },
  // A scene leaves more room above large characters than a heading needs.
  close: { marginBottom: inPoints(-14) },
  airy: { minHeight: inPoints(118), paddingTop: inPoints(32), paddingBottom: inPoints(8) },
  foot: { flex: 1, justifyContent: "space-evenly", gap: inPoints(12), padding: inPoints(14) },
});

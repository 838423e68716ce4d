import { OTHER_PURPOSE_ID, type Keepsake, type Profile } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useText } from "../../text/catalogue";
import { myName } from "../../text/wording";
import { artOf } from "../../theme/character-art";
import { Collage, type CollageProps } from "./Collage";
import { Company } from "./Company";
import { Facts } from "./Facts";
import { Lettering } from "./Lettering";
import { MonthBeads } from "./MonthBeads";
import { inPoints } from "./units";

/** As hex alpha. The ground lies on the wash, and so is deeper. */
const WASH = "3D";
const TITLE_ROOM = 324;

interface Props extends CollageProps {
  title: string;
  keepsake: Keepsake;
  me: Profile;
  isWithFriend: boolean;
}

/** What is on the paper. Without photos the characters grow, and the months take their place. */
export function Picture({ title, keepsake, me, isWithFriend, ...collage }: Props): ReactNode {
  const text = useText();
  const { count, friendCount, friends, months, purpose } = keepsake;
  const hasPhotos = collage.photos.length > 0;
  const color = artOf(friends[0] ?? me).color.hex;
  // You stand in the middle, with those met most nearest to you.
  const members = [
    ...friends.filter((_, rank) => rank % 2 === 1).reverse(),
    { ...me, name: myName(text, me.name) },
    ...friends.filter((_, rank) => rank % 2 === 0),
  ];
  return (
    <>
      <View style={[{ backgroundColor: color + WASH }, !hasPhotos && styles.rest]}>
        <View accessible style={styles.heading}>
          <Lettering
            kind="title"
            size={(isWithFriend ? 28 : 36) + (hasPhotos ? 0 : 4)}
            room={TITLE_ROOM}
          >
            {title}
          </Lettering>
          <Lettering kind="body" size={16} room={TITLE_ROOM}>
            {text.year.totals(count, isWithFriend ? 0 : friendCount)}
          </Lettering>
        </View>
        <Company
          members={members}
          hasNames={!isWithFriend}
          purposeId={purpose?.purposeId ?? OTHER_PURPOSE_ID}
          largest={hasPhotos ? 84 : 104}
          groundColor={color + WASH}
        />
      </View>
      <View style={[styles.foot, hasPhotos && styles.rest]}>
        {hasPhotos ? <Collage {...collage} /> : <MonthBeads months={months} color={color} />}
        <Facts keepsake={keepsake} isWithFriend={isWithFriend} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rest: { flex: 1 },
  heading: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: inPoints(2),
    paddingTop: inPoints(22),
    paddingBottom: inPoints(16),
  },
  foot: { gap: inPoints(12), padding: inPoints(14) },
});

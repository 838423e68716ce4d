import type { FriendStory } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { Section } from "../../../components/screen/Section";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { PhotoStrip } from "../../album/PhotoStrip";
import { KeepsakeLink } from "../../keepsake/KeepsakeLink";
import { Companions } from "./Companions";
import { MemoLink } from "./MemoLink";
import { MonthBars } from "./MonthBars";
import { PlanLink } from "./PlanLink";
import { Portrait } from "./Portrait";

/** All of the page above its meetups. A section with nothing in it is not drawn. */
export function Story({ story }: { story: FriendStory }): ReactNode {
  const text = useText();
  const { friend, meetupCount, rhythm, nextPlan, lastMemo, months } = story;
  return (
    <>
      <Portrait story={story} />
      <View style={styles.sections}>
        {nextPlan && <PlanLink plan={nextPlan} />}
        {friend.note !== "" && (
          <Section title={text.friendPage.note}>
            <Text kind="body" selectable>
              {friend.note}
            </Text>
          </Section>
        )}
        {lastMemo && <MemoLink memo={lastMemo} lastMetOn={rhythm?.lastMetOn} />}
        <PhotoStrip album={{ friendId: friend.id }} />
        {months.some(({ count }) => count > 0) && <MonthBars months={months} look={friend} />}
        {meetupCount > 0 && <KeepsakeLink friendId={friend.id} />}
        <Companions friendId={friend.id} meetupCount={meetupCount} />
        {meetupCount === 0 && !nextPlan && (
          <EmptyNote message={text.friendPage.empty(friend.name)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.l, paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
});

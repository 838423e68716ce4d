import type { RestoreReview, WholeMeetup } from "@meetup/backup";
import { byName } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";
import { meetupTitle, type Detail } from "./describe";
import { DetailLine } from "./DetailLine";

interface GroupProps<Item> {
  title: string;
  items: readonly Item[];
  describe(item: Item): Detail;
}

function Group<Item>({ title, items, describe }: GroupProps<Item>): ReactNode {
  if (items.length === 0) return null;
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={3} kind="small" tone="secondary">
        {title}
      </Text>
      <SomeOf items={items} atFirst={3}>
        {(item, place) => (
          <View key={place} style={styles.line}>
            <DetailLine {...describe(item)} />
          </View>
        )}
      </SomeOf>
    </View>
  );
}

/** Names the friends, purposes and meetups that the restore will add. */
export function AdditionList({ added }: Pick<RestoreReview, "added">): ReactNode {
  const text = useText();
  const formats = useFormats();
  const { toAdd } = text.review;
  const describeMeetup = (whole: WholeMeetup): Detail => ({
    value: [
      formats.shortDate(whole.meetup.startAt),
      meetupTitle(text, whole),
      text.meetups.friends([...whole.friends].sort(byName)),
    ].join(" · "),
  });
  return (
    <>
      <Group
        title={toAdd.friends}
        items={added.friends}
        describe={(friend) => ({ value: friend.name, faces: [friend] })}
      />
      <Group
        title={toAdd.purposes}
        items={added.purposes}
        describe={({ label }) => ({ value: label })}
      />
      <Group title={toAdd.meetups} items={[...added.meetups].reverse()} describe={describeMeetup} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { alignItems: "flex-start", gap: SPACE.xs, paddingTop: SPACE.xs },
  line: { alignSelf: "stretch" },
});

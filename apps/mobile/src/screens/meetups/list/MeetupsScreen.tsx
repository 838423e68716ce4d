import { countCharacters, TEXT_LIMITS, type ListOrder } from "@meetup/model";
import { useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AddButton } from "../../../components/AddButton";
import { EmptyNote } from "../../../components/EmptyNote";
import { Header } from "../../../components/Header";
import { Screen } from "../../../components/Screen";
import { SearchBox } from "../../../components/SearchBox";
import { useToday } from "../../../state/hooks";
import { useMeetupPages } from "../../../state/queries/meetups";
import { useText } from "../../../text/catalogue";
import { READING_WIDTH, SPACE } from "../../../theme/tokens";
import { BringInOffer } from "../../import/BringInOffer";
import { useAddMeetup } from "../use-add-meetup";
import { MeetupList } from "./MeetupList";
import { OrderButton } from "./OrderButton";

export function MeetupsScreen(): ReactNode {
  const text = useText();
  const [order, setOrder] = useState<ListOrder>("newest");
  const [typed, setTyped] = useState("");
  // Typing stays ahead of drawing the results.
  const search = useDeferredValue(typed.trim());
  const today = useToday();
  const addMeetup = useAddMeetup();
  const add = { label: text.meetups.add, onPress: () => addMeetup(today) };

  // This also keeps the unfiltered list in the cache, for when the search is cleared.
  const { meetups: everything } = useMeetupPages({ order, search: "" });
  if (everything?.length === 0) {
    return (
      <Screen header={<Header title={text.common.tabs.Meetups} />}>
        <EmptyNote message={text.list.empty} action={add} hasFaces />
        <BringInOffer />
      </Screen>
    );
  }

  const isTooLong = countCharacters(search) > TEXT_LIMITS.search;

  return (
    <Screen
      header={
        <Header
          title={text.common.tabs.Meetups}
          trailing={<OrderButton order={order} onChange={setOrder} />}
        />
      }
    >
      <View style={styles.search}>
        <SearchBox hint={text.list.searchHint} value={typed} onChange={setTyped} />
      </View>
      {isTooLong ? (
        <EmptyNote message={text.problems.search.tooLong} />
      ) : (
        <MeetupList
          filter={{ order, search }}
          whenEmpty={<EmptyNote message={text.list.noMatch} />}
        />
      )}
      <AddButton {...add} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
  },
});

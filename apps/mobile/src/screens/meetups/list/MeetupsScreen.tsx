import { isLongerThan, TEXT_LIMITS, type ListOrder } from "@meetup/model";
import { useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AddButton } from "../../../components/controls/AddButton";
import { SearchBox } from "../../../components/form/SearchBox";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { Header } from "../../../components/screen/Header";
import { Screen } from "../../../components/screen/Screen";
import { useToday } from "../../../state/hooks";
import { useListHeadQuery } from "../../../state/queries/browsing";
import { useText } from "../../../text/catalogue";
import { READING_COLUMN } from "../../../theme/surfaces";
import { SPACE } from "../../../theme/tokens";
import { BringInOffer } from "../../import/BringInOffer";
import { SelectableScreen } from "../select/SelectableScreen";
import { useAddMeetup } from "../use-add-meetup";
import { OrderButton } from "./OrderButton";
import { HiddenSave, MatchCount } from "./SearchNotes";
import { useBrowsing } from "./use-browsing";
import { WholeList } from "./WholeList";

export function MeetupsScreen(): ReactNode {
  const text = useText();
  const [order, setOrder] = useState<ListOrder>("newest");
  const [typed, setTyped] = useState("");
  // Typing stays ahead of drawing the results.
  const deferred = useDeferredValue(typed.trim());
  const isTooLong = isLongerThan(deferred, TEXT_LIMITS.search);
  const search = isTooLong ? "" : deferred;
  const today = useToday();
  const addMeetup = useAddMeetup();
  const add = { label: text.meetups.add, onPress: () => addMeetup(today) };

  const { data: head } = useListHeadQuery();
  const { stretch, ...browsing } = useBrowsing(order, search);
  const title = <Header title={text.common.tabs.Meetups} />;
  // An empty diary has no search and another button, so neither is drawn on a guess.
  if (!head) return <Screen header={title} />;
  if (head.plans === null) {
    return (
      <Screen header={title}>
        <EmptyNote message={text.list.empty} action={add} hasFaces />
        <BringInOffer />
      </Screen>
    );
  }

  const found = stretch?.below.length ? stretch.start.filter.search : undefined;
  return (
    <SelectableScreen
      filter={isTooLong ? null : { search }}
      addButton={<AddButton {...add} />}
      header={
        <Header
          title={text.common.tabs.Meetups}
          trailing={<OrderButton order={order} onChange={setOrder} />}
        />
      }
    >
      <View style={styles.search}>
        <SearchBox hint={text.list.searchHint} value={typed} onChange={setTyped} />
        {search !== "" && <HiddenSave key={search} search={search} />}
        {found ? <MatchCount search={found} /> : null}
      </View>
      {isTooLong && <EmptyNote message={text.problems.search.tooLong} />}
      {!isTooLong && stretch && (
        <WholeList {...browsing} stretch={stretch} plans={head.plans} memory={head.memory} />
      )}
    </SelectableScreen>
  );
}

const styles = StyleSheet.create({
  search: {
    ...READING_COLUMN,
    paddingHorizontal: SPACE.l,
    paddingTop: SPACE.m,
    paddingBottom: SPACE.xs,
  },
});

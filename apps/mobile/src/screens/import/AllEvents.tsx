import { eventsMatching, type ListedEvent } from "@meetup/import";
import { useDeferredValue, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { SearchBox } from "../../components/form/SearchBox";
import { RowList } from "../../components/lists/RowList";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import type { StepProps } from "./choices";
import { EventRow } from "./EventRow";

interface Props extends Pick<StepProps, "choices" | "onChange"> {
  events: readonly ListedEvent[];
}

export function AllEvents({ events, choices, onChange }: Props): ReactNode {
  const { importing } = useText();
  const [typed, setTyped] = useState("");
  const sought = useDeferredValue(typed);
  const found = eventsMatching(events, sought);
  return (
    <>
      <View style={styles.search}>
        <SearchBox hint={importing.searchEvents} value={typed} onChange={setTyped} />
        <Text kind="label" tone="secondary">
          {importing.eventCount(found.length)}
        </Text>
      </View>
      <RowList
        items={found}
        keyOf={({ key }) => key}
        rowHeight={61}
        startsOverOn={sought}
        renderItem={(event) => (
          <View style={styles.row}>
            <EventRow event={event} choices={choices} onChange={onChange} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...READING_COLUMN, gap: SPACE.m, padding: SPACE.l, paddingBottom: SPACE.xs },
  row: { paddingHorizontal: SPACE.l },
});

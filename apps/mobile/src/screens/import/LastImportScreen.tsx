import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Segments } from "../../components/controls/Segments";
import { Text } from "../../components/controls/Text";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { BackButton, Header } from "../../components/screen/Header";
import { NotReady } from "../../components/screen/NotReady";
import { useLastImportQuery } from "../../state/queries/selecting";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { MeetupList } from "../meetups/list/MeetupList";
import { SelectableScreen } from "../meetups/select/SelectableScreen";
import { SelectButton } from "../meetups/select/SelectButton";

const OUTCOMES = ["added", "changed"] as const;

/** Two lists, so that All and Delete on what was added can't take a meetup that was there before. */
export function LastImportScreen(): ReactNode {
  const words = useText().selecting.lastImport;
  const { data: counts } = useLastImportQuery();
  const [outcome, setOutcome] = useState<(typeof OUTCOMES)[number]>();
  if (counts && !outcome) setOutcome(counts.added > 0 ? "added" : "changed");
  if (!counts || !outcome) return <NotReady />;

  const select = counts[outcome] > 0 && <SelectButton />;
  return (
    <SelectableScreen
      filter={{ lastImport: outcome }}
      deleteWarning={outcome === "changed" ? words.deleteWarning : undefined}
      header={<Header title={words.shortTitle} leading={<BackButton />} trailing={select} />}
    >
      <View style={styles.choice}>
        <Segments
          label={words.title}
          options={OUTCOMES}
          chosen={outcome}
          labelOf={(option) => words[option](counts[option])}
          onChoose={(option) => setOutcome(option)}
        />
        {outcome === "changed" && counts.changed > 0 && (
          <Text kind="small" tone="secondary">
            {words.changedNote}
          </Text>
        )}
      </View>
      <MeetupList
        key={outcome}
        filter={{ order: "newest", lastImport: outcome }}
        whenEmpty={<EmptyNote message={words.empty} />}
      />
    </SelectableScreen>
  );
}

const styles = StyleSheet.create({
  choice: { ...READING_COLUMN, gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
});

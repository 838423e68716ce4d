import type { Person } from "@meetup/import";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { PersonChip } from "./PersonChip";

interface Props {
  title: string;
  people: readonly Person[];
  onTick(keys: string[], isTicked: boolean): void;
}

export function PeopleGroup({ title, people, onTick }: Props): ReactNode {
  const { importing } = useText();
  const areAllTicked = people.every(({ isTicked }) => isTicked);
  return (
    <View role="group" aria-label={title}>
      <View style={styles.heading}>
        <Text kind="label" tone="secondary" style={styles.title}>
          {title}
        </Text>
        <Touch
          label={areAllTicked ? importing.noneOf(title) : importing.allOf(title)}
          onPress={() =>
            onTick(
              people.map(({ key }) => key),
              !areAllTicked,
            )
          }
          style={styles.all}
        >
          <Text kind="caption" tone="accent">
            {areAllTicked ? importing.none : importing.all}
          </Text>
        </Touch>
      </View>
      <View style={styles.chips}>
        <SomeOf items={people} atFirst={40} allLabel={importing.showAll(people.length)}>
          {(person) => (
            <PersonChip
              key={person.key}
              person={person}
              onPress={() => onTick([person.key], !person.isTicked)}
            />
          )}
        </SomeOf>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", marginTop: -SPACE.m },
  title: { flex: 1 },
  all: { alignItems: "flex-end", justifyContent: "center" },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
});

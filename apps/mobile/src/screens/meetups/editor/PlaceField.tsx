import { TEXT_LIMITS, type Problem } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/controls/Chip";
import { TextField } from "../../../components/form/TextField";
import { Strip } from "../../../components/lists/Strip";
import { usePlacesQuery } from "../../../state/queries/meetups";
import { useText } from "../../../text/catalogue";
import { problemMessage } from "../../../text/wording";
import { SPACE } from "../../../theme/tokens";

interface Props {
  place: string;
  problem: Problem | undefined;
  change(edit: { place: string }): void;
}

export function PlaceField({ place, problem, change }: Props): ReactNode {
  const text = useText();
  // Suggestions outlast the focus, or the tap that takes one would first make them vanish.
  const [isSuggesting, setIsSuggesting] = useState(false);
  const { data: places } = usePlacesQuery(place, { skip: !isSuggesting, isOptional: true });
  const suggestions = isSuggesting ? places?.filter((known) => known !== place) : [];

  function enter(entered: string, isTyped: boolean): void {
    change({ place: entered });
    setIsSuggesting(isTyped);
  }

  return (
    <View style={styles.field}>
      <TextField
        label={text.editor.place}
        value={place}
        limit={TEXT_LIMITS.place}
        error={problemMessage(text.problems.place, problem)}
        onFocus={() => setIsSuggesting(true)}
        onChangeText={(typed) => enter(typed, true)}
        enterKeyHint="done"
      />
      {suggestions && suggestions.length > 0 && (
        <Strip>
          {suggestions.map((known) => (
            <Chip key={known} label={known} onPress={() => enter(known, false)} />
          ))}
        </Strip>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s },
});

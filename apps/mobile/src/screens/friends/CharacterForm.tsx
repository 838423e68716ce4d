import {
  checkCharacter,
  cleanLine,
  compareNames,
  TEXT_LIMITS,
  type CharacterDraft,
} from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Announcement } from "../../components/Announcement";
import { Button } from "../../components/Button";
import { Character } from "../../components/Character";
import { COLORS } from "../../theme/character-art";
import type { DraftPlace } from "../../components/form/draft-keeper";
import { FormScreen } from "../../components/form/FormScreen";
import { useForm } from "../../components/form/use-form";
import { TextField } from "../../components/TextField";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import { RADIUS, SPACE } from "../../theme/tokens";
import { LookChoices } from "./LookChoices";

interface Props {
  title: string;
  start: CharacterDraft;
  /** An unfinished form to carry on from, and where to store this one. */
  kept?: CharacterDraft;
  place?: DraftPlace<CharacterDraft>;
  /** Names to point out, though not to refuse. */
  takenNames?: readonly string[];
  /** Both resolve to whether the editor is done. */
  onSave(character: CharacterDraft): Promise<boolean>;
  onDelete?(): Promise<boolean>;
  /** Across from Delete. */
  link?: ReactNode;
}

/** The editor for a friend, and for the diary's owner. */
export function CharacterForm({
  title,
  start,
  kept,
  place,
  takenNames = [],
  onSave,
  onDelete,
  link,
}: Props): ReactNode {
  const text = useText();
  const { draft, problems, refusals, change, submit, finish } = useForm({
    start: kept ?? start,
    untouched: start,
    place,
    check: checkCharacter,
    save: onSave,
  });
  const { name, colorIndex, faceIndex, note } = draft;
  const { colors, faces } = text.friends;
  const cleanName = cleanLine(name);
  const namesake = takenNames.find((taken) => compareNames(taken, cleanName) === 0);

  return (
    <FormScreen title={title} refusals={refusals} onSave={submit}>
      <View
        accessible
        role="img"
        aria-label={text.friends.preview(colors[colorIndex] ?? "", faces[faceIndex] ?? "")}
        style={styles.preview}
      >
        <Character look={{ colorIndex, faceIndex }} size={112} />
      </View>
      <View style={styles.name}>
        <TextField
          label={text.friends.name}
          value={name}
          limit={TEXT_LIMITS.name}
          error={problemMessage(text.problems.name, problems.name)}
          onChangeText={(typed) => change({ name: typed })}
          onSubmitEditing={submit}
          autoFocus={start.name === ""}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
        {namesake !== undefined && (
          <Announcement tone="secondary" message={text.friends.namesake(namesake)} />
        )}
      </View>
      <LookChoices
        label={text.friends.color}
        names={colors}
        chosen={colorIndex}
        onChoose={(index) => change({ colorIndex: index })}
        draw={(index) => <View style={[styles.swatch, { backgroundColor: COLORS[index]?.hex }]} />}
      />
      <LookChoices
        label={text.friends.face}
        names={faces}
        chosen={faceIndex}
        onChoose={(index) => change({ faceIndex: index })}
        draw={(index) => <Character look={{ colorIndex, faceIndex: index }} size={44} />}
      />
      {note !== undefined && (
        <TextField
          label={text.friends.note}
          placeholder={text.friends.noteHint}
          value={note}
          limit={TEXT_LIMITS.note}
          error={problemMessage(text.problems.note, problems.note)}
          onChangeText={(typed) => change({ note: typed })}
          multiline
        />
      )}
      {onDelete && (
        <View style={styles.foot}>
          <Button
            look="danger"
            icon="trash"
            label={text.common.delete}
            onPress={() => finish(onDelete)}
          />
          {link}
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center" },
  name: { gap: SPACE.s },
  swatch: { width: 34, height: 34, borderRadius: RADIUS.round },
  foot: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-end",
    justifyContent: "space-between",
    columnGap: SPACE.l,
  },
});

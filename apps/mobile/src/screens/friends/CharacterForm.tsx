import { isSameName, TEXT_LIMITS, type CharacterDraft } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Announcement } from "../../components/controls/Announcement";
import { Character } from "../../components/diary/Character";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import type { Form } from "../../components/form/use-form";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import { COLORS } from "../../theme/character-art";
import { RADIUS, SPACE } from "../../theme/tokens";
import { BirthdayField } from "./BirthdayField";
import { CharacterPreview } from "./CharacterPreview";
import { LookChoices } from "./LookChoices";

interface Props {
  title: string;
  form: Form<CharacterDraft>;
  /** Names to point out, though not to refuse. */
  takenNames?: readonly string[];
  /** Who else has the chosen character. It is empty if nobody does. */
  lookRemark?: string;
  /** In place of the plain one, whose Return saves. */
  nameField?: ReactNode;
  onSave?(): void;
  /** Under the fields. */
  children?: ReactNode;
}

/** The editor for a friend, and for the diary's owner. */
export function CharacterForm({
  title,
  form: { draft, problems, refusals, isGone, change, submit },
  takenNames = [],
  lookRemark,
  nameField,
  onSave = submit,
  children,
}: Props): ReactNode {
  const text = useText();
  const { name, colorIndex, faceIndex, birthday, note } = draft;
  const { colors, faces } = text.friends;
  const namesake = takenNames.find((taken) => isSameName(taken, name));

  return (
    <FormScreen title={title} refusals={refusals} isGone={isGone} onSave={onSave}>
      <CharacterPreview look={draft} remark={lookRemark} />
      <View style={styles.name}>
        {nameField || (
          <TextField
            label={text.friends.name}
            value={name}
            limit={TEXT_LIMITS.name}
            error={problemMessage(text.problems.name, problems.name)}
            onChangeText={(typed) => change({ name: typed })}
            onSubmitEditing={submit}
            autoFocus={name === ""}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
        )}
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
      {birthday !== undefined && (
        <BirthdayField birthday={birthday} onChange={(chosen) => change({ birthday: chosen })} />
      )}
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
      {children}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  name: { gap: SPACE.s },
  swatch: { width: 34, height: 34, borderRadius: RADIUS.round },
});

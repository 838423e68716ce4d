import {
  checkCharacter,
  cleanLine,
  compareNames,
  TEXT_LIMITS,
  type CharacterDraft,
} from "@meetup/model";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Announcement } from "../../components/Announcement";
import { Button } from "../../components/Button";
import { Character } from "../../components/Character";
import { artOf, COLORS, FACES } from "../../components/character-art";
import { EditorHeader } from "../../components/EditorHeader";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../components/use-leave-guard";
import type { ScrollHandle } from "../../device/keyboard";
import { commonText } from "../../text/common";
import { friendText } from "../../text/friends";
import { RADIUS, SPACE } from "../../theme/tokens";
import { LookChoices } from "./LookChoices";

interface Props {
  title: string;
  start: CharacterDraft;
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
  takenNames = [],
  onSave,
  onDelete,
  link,
}: Props): ReactNode {
  const [untouched] = useState(start);
  const [name, setName] = useState(start.name);
  const [colorIndex, setColorIndex] = useState(start.colorIndex);
  const [faceIndex, setFaceIndex] = useState(start.faceIndex);
  const [wasRefused, setWasRefused] = useState(false);
  const page = useRef<ScrollHandle>(null);
  const { finish } = useLeaveGuard(
    name !== untouched.name ||
      colorIndex !== untouched.colorIndex ||
      faceIndex !== untouched.faceIndex,
  );

  const look = { colorIndex, faceIndex };
  const { color, face } = artOf(look);
  const checked = checkCharacter({ name, ...look });
  const cleanName = cleanLine(name);
  const namesake = takenNames.find((taken) => compareNames(taken, cleanName) === 0);

  function save(): void {
    setWasRefused(!checked.ok);
    if (checked.ok) void finish(() => onSave(checked.value));
    else page.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen header={<EditorHeader title={title} onSave={save} />}>
      <Page ref={page}>
        <View
          accessible
          role="img"
          aria-label={friendText.preview(color.name, face.name)}
          style={styles.preview}
        >
          <Character look={look} size={112} />
        </View>
        <View style={styles.name}>
          <TextField
            label={friendText.name}
            value={name}
            limit={TEXT_LIMITS.name}
            problem={wasRefused && !checked.ok ? checked.problems.name : undefined}
            onChangeText={setName}
            autoFocus={untouched.name === ""}
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
          />
          {namesake !== undefined && (
            <Announcement tone="secondary" message={friendText.namesake(namesake)} />
          )}
        </View>
        <LookChoices
          label={friendText.color}
          options={COLORS}
          chosen={colorIndex}
          onChoose={setColorIndex}
          draw={({ hex }) => <View style={[styles.swatch, { backgroundColor: hex }]} />}
        />
        <LookChoices
          label={friendText.face}
          options={FACES}
          chosen={faceIndex}
          onChoose={setFaceIndex}
          draw={(_face, index) => <Character look={{ colorIndex, faceIndex: index }} size={44} />}
        />
        {onDelete && (
          <View style={styles.foot}>
            <Button
              look="danger"
              icon="trash"
              label={commonText.delete}
              onPress={() => void finish(onDelete)}
            />
            {link}
          </View>
        )}
      </Page>
    </Screen>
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

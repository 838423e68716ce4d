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
import { COLORS } from "../../components/character-art";
import { EditorHeader } from "../../components/EditorHeader";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../components/use-leave-guard";
import type { ScrollHandle } from "../../device/keyboard";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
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
  const text = useText();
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
  const { colors, faces } = text.friends;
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
          aria-label={text.friends.preview(colors[colorIndex] ?? "", faces[faceIndex] ?? "")}
          style={styles.preview}
        >
          <Character look={look} size={112} />
        </View>
        <View style={styles.name}>
          <TextField
            label={text.friends.name}
            value={name}
            limit={TEXT_LIMITS.name}
            error={
              wasRefused && !checked.ok
                ? problemMessage(text.problems.name, checked.problems.name)
                : undefined
            }
            onChangeText={setName}
            autoFocus={untouched.name === ""}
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
          onChoose={setColorIndex}
          draw={(index) => (
            <View style={[styles.swatch, { backgroundColor: COLORS[index]?.hex }]} />
          )}
        />
        <LookChoices
          label={text.friends.face}
          names={faces}
          chosen={faceIndex}
          onChoose={setFaceIndex}
          draw={(index) => <Character look={{ colorIndex, faceIndex: index }} size={44} />}
        />
        {onDelete && (
          <View style={styles.foot}>
            <Button
              look="danger"
              icon="trash"
              label={text.common.delete}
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

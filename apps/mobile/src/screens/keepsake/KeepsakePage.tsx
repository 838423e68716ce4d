import { KEEPSAKE_PHOTOS, type Keepsake, type Profile } from "@meetup/model";
import { useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { UndoRoom } from "../../components/screen/UndoRoom";
import { useAppDispatch } from "../../state/hooks";
import { savePicture } from "../../state/jobs/save-picture";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { Paper } from "./Paper";
import { PhotoChooser } from "./PhotoChooser";
import { Picture } from "./Picture";
import { SaveButton } from "./SaveButton";

interface Props {
  keepsake: Keepsake;
  me: Profile;
  friendId: string | undefined;
  photos: readonly string[];
  onPhotos(change: (photos: readonly string[]) => string[]): void;
}

/** A photo that is in the picture already changes places with the one at `index`. */
function withPhotoAt(photos: readonly string[], index: number, fileUri: string): string[] {
  const replaced = photos[index];
  if (replaced === undefined) return [...new Set([...photos, fileUri])];
  return photos.map((each) => (each === replaced ? fileUri : each === fileUri ? replaced : each));
}

export function KeepsakePage({ keepsake, me, friendId, photos, onPhotos }: Props): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const paper = useRef<ViewInstance>(null);
  const [changing, setChanging] = useState<number | null>(null);
  const { bottom } = useSafeAreaInsets();
  const { year, friends, photoCount } = keepsake;
  const friend = friends.find(({ id }) => id === friendId);
  const title = friend ? text.album.ofYearWith(year, friend.name) : text.keepsake.year(year);

  const save = async (): Promise<boolean> =>
    paper.current !== null && dispatch(savePicture(paper.current, title));

  function choose(chosen: string[]): void {
    onPhotos(() => chosen);
    setChanging(null);
  }

  return (
    <>
      <ScrollView contentContainerStyle={styles.page}>
        <Paper ref={paper} isTall={photos.length > 0}>
          <Picture
            title={title}
            keepsake={keepsake}
            me={me}
            isWithFriend={friend !== undefined}
            photos={photos}
            onChange={setChanging}
            onMissing={(missing) => onPhotos((all) => all.filter((each) => each !== missing))}
          />
        </Paper>
        <View style={styles.under}>
          {photos.length < Math.min(photoCount, KEEPSAKE_PHOTOS) && (
            <Button
              icon="addPhoto"
              label={text.photos.add}
              onPress={() => setChanging(photos.length)}
            />
          )}
          <Text kind="small" tone="secondary" style={styles.hint}>
            {photos.length > 0 ? text.keepsake.hint : text.keepsake.hintWithoutPhotos}
          </Text>
        </View>
        <UndoRoom />
      </ScrollView>
      <View style={[styles.foot, { paddingBottom: bottom + SPACE.l }]}>
        <SaveButton onSave={save} />
      </View>
      {changing !== null && (
        <PhotoChooser
          album={{ year, friendId }}
          count={photoCount}
          inUse={photos}
          current={photos[changing]}
          onPick={(fileUri) => choose(withPhotoAt(photos, changing, fileUri))}
          onLeaveOut={() => choose(photos.filter((_, index) => index !== changing))}
          onClose={() => setChanging(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.m, padding: SPACE.l, paddingBottom: 0 },
  foot: { ...READING_COLUMN, paddingHorizontal: SPACE.l, paddingTop: SPACE.s },
  under: { alignItems: "center" },
  hint: { textAlign: "center" },
});

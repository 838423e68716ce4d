import { KEEPSAKE_PHOTOS, type Keepsake, type Profile } from "@meetup/model";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { Page } from "../../components/screen/Page";
import { useAppDispatch } from "../../state/hooks";
import { savePicture } from "../../state/jobs/save-picture";
import { useText } from "../../text/catalogue";
import { Paper } from "./Paper";
import { PhotoChooser } from "./PhotoChooser";
import { Picture } from "./Picture";

interface Props {
  keepsake: Keepsake;
  me: Profile;
  friendId: string | undefined;
}

/** A photo that is in the picture already changes places with the one at `index`. */
function withPhotoAt(photos: readonly string[], index: number, fileUri: string): string[] {
  const replaced = photos[index];
  if (replaced === undefined) return [...new Set([...photos, fileUri])];
  return photos.map((each) => (each === replaced ? fileUri : each === fileUri ? replaced : each));
}

export function KeepsakePage({ keepsake, me, friendId }: Props): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const paper = useRef<ViewInstance>(null);
  const [photos, setPhotos] = useState(keepsake.photos);
  const [changing, setChanging] = useState<number | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { year, friends, photoCount } = keepsake;
  const friend = friends.find(({ id }) => id === friendId);
  const title = friend ? text.album.ofYearWith(year, friend.name) : text.keepsake.year(year);

  async function save(): Promise<void> {
    if (isSaving || !paper.current) return;
    setIsSaving(true);
    await dispatch(savePicture(paper.current, title));
    setIsSaving(false);
  }

  function choose(chosen: string[]): void {
    setPhotos(chosen);
    setChanging(null);
  }

  return (
    <Page>
      <Paper ref={paper} isTall={photos.length > 0}>
        <Picture
          title={title}
          keepsake={keepsake}
          me={me}
          isWithFriend={friend !== undefined}
          photos={photos}
          onChange={setChanging}
          onMissing={(missing) => setPhotos((all) => all.filter((each) => each !== missing))}
        />
      </Paper>
      <View style={styles.under}>
        <Text kind="small" tone="secondary" style={styles.hint}>
          {photos.length > 0 ? text.keepsake.hint : text.keepsake.hintWithoutPhotos}
        </Text>
        {photos.length < Math.min(photoCount, KEEPSAKE_PHOTOS) && (
          <Button
            icon="addPhoto"
            label={text.photos.add}
            onPress={() => setChanging(photos.length)}
          />
        )}
      </View>
      <Button
        look="filled"
        label={isSaving ? text.keepsake.saving : text.keepsake.save}
        onPress={() => void save()}
      />
      {changing !== null && (
        <PhotoChooser
          album={{ year, friendId }}
          count={photoCount}
          onPick={(fileUri) => choose(withPhotoAt(photos, changing, fileUri))}
          onLeaveOut={
            changing < photos.length
              ? () => choose(photos.filter((_, index) => index !== changing))
              : undefined
          }
          onClose={() => setChanging(null)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  under: { flexGrow: 1, alignItems: "center" },
  hint: { textAlign: "center" },
});

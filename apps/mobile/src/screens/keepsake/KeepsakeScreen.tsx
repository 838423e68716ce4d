import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { YearPicker } from "../../components/period/PeriodPickers";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { Header } from "../../components/screen/Header";
import { Screen } from "../../components/screen/Screen";
import { useKeepsakeQuery } from "../../state/queries/keepsakes";
import { useProfileQuery } from "../../state/queries/profile";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { TitleButton } from "../calendar/TitleButton";
import type { ScreenProps } from "../routes";
import { KeepsakePage } from "./KeepsakePage";

export function KeepsakeScreen({ navigation, route }: ScreenProps<"Keepsake">): ReactNode {
  const text = useText();
  const [isChoosing, setIsChoosing] = useState(false);
  const [photosByYear, setPhotosByYear] = useState<Record<number, string[]>>({});
  const { data: me } = useProfileQuery();
  const { keepsake, years = [] } = useKeepsakeQuery(route.params).data ?? {};

  function show(year: number): void {
    navigation.setParams({ year });
    setIsChoosing(false);
  }

  const header = (
    <Header
      leading={
        <IconButton label={text.common.close} icon="close" onPress={() => navigation.goBack()} />
      }
      title={text.keepsake.title}
      trailing={
        keepsake &&
        years.some((year) => year !== keepsake.year) && (
          <View style={styles.year}>
            <TitleButton
              title={String(keepsake.year)}
              label={text.year.choose(keepsake.year)}
              fontSize={15}
              mostSize={17}
              onPress={() => setIsChoosing(true)}
            />
          </View>
        )
      }
    />
  );
  if (!keepsake || !me) return <Screen header={header} />;
  return (
    <Screen header={header}>
      {keepsake.count === 0 ? (
        <EmptyNote hasFaces message={text.keepsake.empty} />
      ) : (
        <KeepsakePage
          key={keepsake.year}
          keepsake={keepsake}
          me={me}
          friendId={route.params.friendId}
          photos={photosByYear[keepsake.year] ?? keepsake.photos}
          onPhotos={(change) =>
            setPhotosByYear((all) => ({
              ...all,
              [keepsake.year]: change(all[keepsake.year] ?? keepsake.photos),
            }))
          }
        />
      )}
      {isChoosing && (
        <YearPicker
          years={years}
          year={keepsake.year}
          onChoose={show}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ year: { paddingRight: SPACE.s } });

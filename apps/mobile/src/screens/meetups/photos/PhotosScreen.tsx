import { CommonActions } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { useMeetupQuery } from "../../../state/queries/meetups";
import { SchemeContext } from "../../../theme/theme";
import type { ScreenProps } from "../../routes";
import { PhotoViewer } from "./PhotoViewer";

export function PhotosScreen({ navigation, route }: ScreenProps<"Photos">): ReactNode {
  const { meetupId, photoIndex, openerKey } = route.params;
  const { currentData: meetup } = useMeetupQuery(meetupId);
  const photos = meetup?.photos ?? [];

  function turnOpener(index: number): void {
    navigation.dispatch({ ...CommonActions.setParams({ photoIndex: index }), source: openerKey });
  }

  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <PhotoViewer
        key={photos.length}
        count={photos.length}
        photoAt={(index) => photos[index]}
        firstIndex={Math.max(0, Math.min(photoIndex, photos.length - 1))}
        onTurn={turnOpener}
        onClose={navigation.goBack}
      />
    </SchemeContext>
  );
}

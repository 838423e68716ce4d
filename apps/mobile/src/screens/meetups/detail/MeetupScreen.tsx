import { presetOf } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { BackButton, Header, HeaderAction } from "../../../components/screen/Header";
import { Page } from "../../../components/screen/Page";
import { Screen } from "../../../components/screen/Screen";
import { useToday } from "../../../state/hooks";
import { useMeetupQuery } from "../../../state/queries/meetups";
import { useIsPassedPlan } from "../../../state/queries/passed-plans";
import { useText } from "../../../text/catalogue";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import type { ScreenProps } from "../../routes";
import { usePreparedScreen } from "../../use-prepared-screen";
import { DidItHappen } from "../passed/DidItHappen";
import { PhotoCarousel } from "../photos/PhotoCarousel";
import { useAddMeetup } from "../use-add-meetup";
import { useDeleteMeetup } from "../use-delete-meetup";
import { MeetupScene } from "./MeetupScene";
import { MeetupStory } from "./MeetupStory";
import { MemoAndPhotoOffers } from "./MemoAndPhotoOffers";

export function MeetupScreen({ navigation, route }: ScreenProps<"Meetup">): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { meetupId, photoIndex = 0 } = route.params;
  const today = useToday();
  const addMeetup = useAddMeetup();
  const editor = usePreparedScreen("MeetupEditor", () => ({ meetupId }));
  const deleteMeetup = useDeleteMeetup();
  const { currentData: meetup } = useMeetupQuery(meetupId);
  const hasPassed = useIsPassedPlan(meetupId);

  async function askToDelete(): Promise<void> {
    if (meetup && (await deleteMeetup(meetup))) navigation.goBack();
  }

  const edit = meetup && <HeaderAction label={text.common.edit} {...editor} />;
  const carousel = meetup && meetup.photos.length > 0 && (
    <PhotoCarousel
      // An edit that changes the photos starts the carousel afresh.
      key={meetup.photos.map((photo) => photo.id).join()}
      photos={meetup.photos}
      index={Math.min(photoIndex, meetup.photos.length - 1)}
      onTurn={(index) => navigation.setParams({ photoIndex: index })}
      onOpen={(index) =>
        navigation.navigate("Photos", { meetupId, photoIndex: index, openerKey: route.key })
      }
    />
  );
  return (
    <Screen header={<Header title={text.meetups.title} leading={<BackButton />} trailing={edit} />}>
      {meetup === null && <EmptyNote message={text.notices.meetupGone} />}
      {meetup && (
        <Page
          cover={
            <>
              {carousel}
              <MeetupScene meetup={meetup} />
            </>
          }
        >
          {hasPassed && (
            <DidItHappen meetup={meetup} style={styles.question} onDeleted={navigation.goBack} />
          )}
          <MeetupStory meetup={meetup} />
          <MemoAndPhotoOffers meetup={meetup} />
          <View style={styles.foot}>
            <Button
              icon="again"
              label={text.meetups.again}
              onPress={() => addMeetup(today, presetOf(meetup))}
            />
            <Button
              look="danger"
              icon="trash"
              label={text.common.delete}
              onPress={() => void askToDelete()}
            />
          </View>
        </Page>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  question: { paddingHorizontal: SPACE.l - 2, ...cardStyle(palette) },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.xl,
    marginTop: "auto",
  },
}));

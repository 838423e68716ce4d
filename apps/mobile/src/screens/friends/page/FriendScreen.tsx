import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { AddButton } from "../../../components/controls/AddButton";
import { BackButton, Header, HeaderAction } from "../../../components/screen/Header";
import { NotReady } from "../../../components/screen/NotReady";
import { useToday } from "../../../state/hooks";
import { useNewestPhotos } from "../../../state/queries/albums";
import { useFriendStoryQuery } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { MeetupList } from "../../meetups/list/MeetupList";
import { SelectableScreen } from "../../meetups/select/SelectableScreen";
import { useAddMeetup } from "../../meetups/use-add-meetup";
import type { ScreenProps } from "../../routes";
import { Story } from "./Story";

/** How far the page scrolls before the large name has gone, and the bar takes it over. */
const NAME_GONE_AT = 56;

export function FriendScreen({ navigation, route }: ScreenProps<"Friend">): ReactNode {
  const text = useText();
  const { friendId } = route.params;
  const today = useToday();
  const addMeetup = useAddMeetup();
  const [isScrolled, setIsScrolled] = useState(false);
  const { data: story } = useFriendStoryQuery(friendId);
  // Waited for, so that the strip pushes nothing down as it arrives.
  const { data: photos } = useNewestPhotos({ friendId });

  // Deleted or merged away, in an editor above this page.
  const isGone = useIsFocused() && story === null;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  if (!story || !photos) return <NotReady />;

  // If their editor is already open beneath, this goes back to it.
  const edit = (): void =>
    navigation.navigate("FriendEditor", { friendId }, { pop: true, merge: true });
  return (
    <SelectableScreen
      filter={{ friendId }}
      header={
        <Header
          title={isScrolled ? story.friend.name : null}
          leading={<BackButton />}
          trailing={<HeaderAction label={text.common.edit} onPress={edit} />}
        />
      }
      addButton={
        <AddButton
          label={text.meetups.add}
          onPress={() => addMeetup(today, { friendIds: [friendId] })}
        />
      }
    >
      <MeetupList
        filter={{ order: "newest", friendId }}
        header={<Story story={story} />}
        onScroll={(offset) => setIsScrolled(offset > NAME_GONE_AT)}
      />
    </SelectableScreen>
  );
}

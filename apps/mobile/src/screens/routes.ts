import type {
  Album,
  BulkChange,
  CharacterDraft,
  DateKey,
  FriendDraft,
  MeetupPreset,
  Period,
  StoredEdit,
  WallSpan,
  YearScope,
} from "@meetup/model";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Calendar: undefined;
  Meetups: undefined;
  Stats: undefined;
  Friends: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Year: undefined;
  Meetup: { meetupId: string; photoIndex?: number };
  /** Full screen. It keeps the `Meetup` screen whose key is `openerKey` on the same photo. */
  Photos: { meetupId: string; photoIndex: number; openerKey: string };
  /** With `newOn`, a new meetup on that day; without, its draft or what is stored. */
  MeetupEditor: {
    meetupId: string;
    newOn?: DateKey;
    preset?: MeetupPreset;
    focus?: "date" | "memo" | "photos";
    /** To be ticked once they are saved, in the editor that a launch reopened above this one. */
    newFriendId?: string;
  };
  /** A new friend, if nobody has the id yet, with `name` as it was typed in a search. */
  FriendEditor: {
    friendId: string;
    name?: string;
    /** The meetup's editor beneath it. */
    meetup?: FriendDraft["meetup"];
    /** What it held when the app was closed. */
    draft?: StoredEdit<CharacterDraft>;
  };
  Friend: { friendId: string };
  Album: { album: Album };
  AlbumViewer: { album: Album; index: number };
  Keepsake: Partial<YearScope>;
  MergeFriend: { friendId: string };
  PurposeMeetups: { purposeId: string; period: Period; span: WallSpan };
  ChangeMeetups: { kind: BulkChange["kind"]; ids: readonly string[] };
  MyCharacter: undefined;
  Settings: undefined;
  LastImport: undefined;
  /** Of the file that `pickFile` has just been given. */
  Import: undefined;
  /** A new purpose, if none has the id yet. */
  PurposeEditor: { purposeId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

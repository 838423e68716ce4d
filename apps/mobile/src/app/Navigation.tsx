import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactNode } from "react";
import { BrowserBack } from "../device/back/BrowserBack";
import { revealApp } from "../device/lifecycle/host";
import { AlbumScreen } from "../screens/album/AlbumScreen";
import { AlbumViewerScreen } from "../screens/album/AlbumViewerScreen";
import { UnderDaySheet } from "../screens/calendar/day/UnderDaySheet";
import { YearScreen } from "../screens/calendar/year/YearScreen";
import { FriendEditorScreen } from "../screens/friends/FriendEditorScreen";
import { MergeScreen } from "../screens/friends/merge/MergeScreen";
import { MyCharacterScreen } from "../screens/friends/MyCharacterScreen";
import { FriendScreen } from "../screens/friends/page/FriendScreen";
import { ImportScreen } from "../screens/import/ImportScreen";
import { LastImportScreen } from "../screens/import/LastImportScreen";
import { KeepsakeScreen } from "../screens/keepsake/KeepsakeScreen";
import { MeetupScreen } from "../screens/meetups/detail/MeetupScreen";
import { MeetupEditorScreen } from "../screens/meetups/editor/MeetupEditorScreen";
import { PhotosScreen } from "../screens/meetups/photos/PhotosScreen";
import { ChangeMeetupsScreen } from "../screens/meetups/select/ChangeMeetupsScreen";
import type { StackRoutes } from "../screens/routes";
import { PurposeEditorScreen } from "../screens/settings/PurposeEditorScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { PurposeMeetupsScreen } from "../screens/stats/PurposeMeetupsScreen";
import { useClockWatch } from "../state/queries/clock";
import { usePalette, useScheme } from "../theme/theme";
import { PALETTES } from "../theme/tokens";
import { ReadScope } from "./ReadScope";
import { ReminderTaps } from "./ReminderTaps";
import { Tabs } from "./Tabs";
import { UndoBar } from "./undo/UndoBar";
import type { EditorRoute } from "./unfinished";

const Stack = createNativeStackNavigator<StackRoutes>();

/** Opens on the calendar, under any editors that were left unfinished. */
export function Navigation({ unfinished }: { unfinished: EditorRoute[] }): ReactNode {
  const base = useScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { page } = usePalette();
  useClockWatch();
  const [isReady, setIsReady] = useState(false);

  // `getComponent` leaves a screen's code unevaluated until it is first shown.
  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      initialState={{ routes: [{ name: "Tabs" }, ...unfinished] }}
      documentTitle={{ enabled: false }}
      onReady={() => {
        revealApp();
        setIsReady(true);
      }}
    >
      <Stack.Navigator
        // iOS 26 would take any swipe to the right as Back, also one across a photo or a row.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={({ route, children }) => (
          <ReadScope routeKey={route.key}>{children}</ReadScope>
        )}
      >
        <Stack.Screen
          name="Tabs"
          component={Tabs}
          layout={({ route, children }) => (
            <ReadScope routeKey={route.key}>
              <UnderDaySheet>{children}</UnderDaySheet>
            </ReadScope>
          )}
        />
        <Stack.Screen
          name="Year"
          getComponent={() => YearScreen}
          options={{ animation: "fade", animationDuration: 180 }}
        />
        <Stack.Screen name="Meetup" getComponent={() => MeetupScreen} />
        <Stack.Screen
          name="MeetupEditor"
          getComponent={() => MeetupEditorScreen}
          getId={({ params }) => params.meetupId}
        />
        <Stack.Screen
          name="Photos"
          getComponent={() => PhotosScreen}
          options={{ presentation: "transparentModal", animation: "fade" }}
        />
        <Stack.Screen
          name="FriendEditor"
          getComponent={() => FriendEditorScreen}
          getId={({ params }) => params.friendId}
        />
        <Stack.Screen name="Friend" getComponent={() => FriendScreen} />
        <Stack.Screen name="Album" getComponent={() => AlbumScreen} />
        <Stack.Screen
          name="AlbumViewer"
          getComponent={() => AlbumViewerScreen}
          // Not a modal: on iOS, the meetup that its caption opens would become one too.
          options={{
            animation: "fade",
            gestureEnabled: false,
            contentStyle: { backgroundColor: PALETTES.dark.page },
          }}
        />
        <Stack.Screen name="Keepsake" getComponent={() => KeepsakeScreen} />
        <Stack.Screen name="MergeFriend" getComponent={() => MergeScreen} />
        <Stack.Screen name="PurposeMeetups" getComponent={() => PurposeMeetupsScreen} />
        <Stack.Screen name="ChangeMeetups" getComponent={() => ChangeMeetupsScreen} />
        <Stack.Screen name="MyCharacter" getComponent={() => MyCharacterScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="LastImport" getComponent={() => LastImportScreen} />
        <Stack.Screen name="PurposeEditor" getComponent={() => PurposeEditorScreen} />
      </Stack.Navigator>
      {isReady && <BrowserBack />}
      {isReady && <ReminderTaps />}
      {isReady && <UndoBar />}
    </NavigationContainer>
  );
}

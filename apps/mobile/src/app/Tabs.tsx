import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { FriendsScreen } from "../screens/friends/list/FriendsScreen";
import { MeetupsScreen } from "../screens/meetups/list/MeetupsScreen";
import type { TabRoutes } from "../screens/routes";
import { StatsScreen } from "../screens/stats/StatsScreen";
import { ReadScope } from "./ReadScope";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <ReadScope routeKey={route.key}>{children}</ReadScope>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Meetups" getComponent={() => MeetupsScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Friends" getComponent={() => FriendsScreen} />
    </Tab.Navigator>
  );
}

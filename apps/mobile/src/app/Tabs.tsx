import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { FriendsScreen } from "../screens/friends/FriendsScreen";
import { MeetupsScreen } from "../screens/meetups/list/MeetupsScreen";
import { StatsScreen } from "../screens/stats/StatsScreen";
import type { TabRoutes } from "../screens/routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Meetups" getComponent={() => MeetupsScreen} />
      <Tab.Screen name="Stats" getComponent={() => StatsScreen} />
      <Tab.Screen name="Friends" getComponent={() => FriendsScreen} />
    </Tab.Navigator>
  );
}

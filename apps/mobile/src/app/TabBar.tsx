import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../components/controls/Icon";
import { Text } from "../components/controls/Text";
import { Touch } from "../components/controls/Touch";
import { useSpareTime } from "../components/hooks/use-spare-time";
import type { TabRoutes } from "../screens/routes";
import { useAppSelector } from "../state/hooks";
import { useText } from "../text/catalogue";
import { FOOT_BAR_BUTTON, footBarStyle } from "../theme/surfaces";
import { themedStyles } from "../theme/theme";
import { BAR_TEXT_SCALE } from "../theme/tokens";

const TABS: readonly { name: keyof TabRoutes; icon: IconName }[] = [
  { name: "Calendar", icon: "calendar" },
  { name: "Meetups", icon: "notebook" },
  { name: "Stats", icon: "bars" },
  { name: "Friends", icon: "people" },
];

interface TabProps {
  name: keyof TabRoutes;
  icon: IconName;
  isActive: boolean;
  isLikely: boolean;
  navigation: BottomTabBarProps["navigation"];
}

function Tab({ name, icon, isActive, isLikely, navigation }: TabProps): ReactNode {
  const styles = useStyles();
  const label = useText().common.tabs[name];
  const tone = isActive ? "accent" : "secondary";

  const [isDrawn, setIsDrawn] = useState(isActive);
  if (isActive && !isDrawn) setIsDrawn(true);

  function prepare(): void {
    if (!isDrawn) navigation.preload(name);
    setIsDrawn(true);
  }
  useSpareTime(prepare, isLikely && !isDrawn);

  function press(): void {
    const target = navigation.getState().routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Touch
      role="tab"
      repeats
      label={label}
      aria-selected={isActive}
      onPressIn={prepare}
      onPress={press}
      style={styles.tab}
    >
      <Icon name={icon} tone={tone} />
      <Text
        kind="tab"
        tone={tone}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={isActive && styles.active}
      >
        {label}
      </Text>
    </Touch>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const active = state.routes[state.index];
  const isSelecting = useAppSelector(({ selecting }) => selecting.routeKey === active?.key);
  if (isSelecting) return null;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isActive={tab.name === active?.name}
            // Somebody who stays on the calendar may only want to log a meetup.
            isLikely={state.index > 0}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: footBarStyle(palette),
  tabs: { flexDirection: "row" },
  tab: FOOT_BAR_BUTTON,
  active: { fontWeight: "600" },
}));

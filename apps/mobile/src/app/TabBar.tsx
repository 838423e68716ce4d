import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BAR_TEXT_SCALE } from "../components/Header";
import { Icon, type IconName } from "../components/Icon";
import { Text } from "../components/Text";
import { Touch } from "../components/Touch";
import type { TabRoutes } from "../screens/routes";
import { useText } from "../text/catalogue";
import { themedStyles } from "../theme/theme";
import { SPACE } from "../theme/tokens";

const TABS: readonly { name: keyof TabRoutes; icon: IconName }[] = [
  { name: "Calendar", icon: "calendar" },
  { name: "Meetups", icon: "notebook" },
  { name: "Stats", icon: "bars" },
  { name: "Friends", icon: "people" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const text = useText();

  function press(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: "tabPress", target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const tone = isActive ? "accent" : "secondary";
          return (
            <Touch
              key={name}
              role="tab"
              repeats
              label={text.common.tabs[name]}
              aria-selected={isActive}
              onPress={() => press(name)}
              style={styles.tab}
            >
              <Icon name={icon} tone={tone} />
              <Text
                kind="tab"
                tone={tone}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                style={isActive && styles.active}
              >
                {text.common.tabs[name]}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.bar },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: SPACE.s, paddingBottom: SPACE.s - 2 },
  active: { fontWeight: "600" },
}));

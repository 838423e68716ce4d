import { StatusBar } from "expo-status-bar";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { noteActivity } from "../device/lifecycle/idle";
import { declareLanguage, useLocale } from "../device/settings/locale";
import { KeyboardProvider } from "../device/text-input/keyboard";
import { catalogueOf, TextContext } from "../text/catalogue";
import { createFormats, FormatsContext } from "../text/formats";
import { SchemeContext } from "../theme/theme";
import { DiaryGate } from "./DiaryGate";

export function App(): ReactNode {
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const { language, tag, firstWeekday, uses24Hours } = useLocale();
  const text = catalogueOf(language);
  const formats = useMemo(
    () => createFormats({ tag, firstWeekday, uses24Hours }),
    [tag, firstWeekday, uses24Hours],
  );
  useEffect(() => declareLanguage(language), [language]);
  return (
    <GestureHandlerRootView onTouchStart={noteActivity}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SchemeContext value={scheme}>
            <TextContext value={text}>
              <FormatsContext value={formats}>
                <StatusBar style="auto" />
                <DiaryGate />
              </FormatsContext>
            </TextContext>
          </SchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

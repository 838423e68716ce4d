import { Linking } from "react-native";

export const linking = {
  /** How often the app has opened its page in the system's settings. */
  settingsOpened: 0,
};

// expo-linking hands this call to React Native.
Linking.openSettings = async () => void linking.settingsOpened++;

beforeEach(() => void (linking.settingsOpened = 0));

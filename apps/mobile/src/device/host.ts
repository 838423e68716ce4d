import * as SplashScreen from "expo-splash-screen";

/** Runs once, before anything is drawn. */
export function prepareHost(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function revealApp(): void {
  SplashScreen.hide();
}

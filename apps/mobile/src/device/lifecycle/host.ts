import * as SplashScreen from "expo-splash-screen";

/** Runs once, before anything is drawn. */
export function prepareHost(): void {
  void SplashScreen.preventAutoHideAsync();
}

/** Only a browser has anything to wait for. */
export async function untilHostIsReady(): Promise<void> {}

export function revealApp(): void {
  SplashScreen.hide();
}

/** A browser doesn't tell, and react-native-web always says yes. */
export const isScreenReaderOn = async (): Promise<boolean> => false;

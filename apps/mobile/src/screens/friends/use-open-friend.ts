import { StackActions, useNavigation } from "@react-navigation/native";

/** Opens a friend's page, above whatever is open: Back retraces every step. */
export function useOpenFriend(): (friendId: string) => void {
  const navigation = useNavigation();
  return (friendId) => navigation.dispatch(StackActions.push("Friend", { friendId }));
}

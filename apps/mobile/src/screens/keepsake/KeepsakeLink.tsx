import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { LinkCard } from "../../components/controls/LinkCard";
import { useText } from "../../text/catalogue";
import type { StackRoutes } from "../routes";

export function KeepsakeLink({ year, friendId }: StackRoutes["Keepsake"]): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="photo"
      label={text.keepsake.title}
      onPress={() => navigation.navigate("Keepsake", { year, friendId })}
    />
  );
}

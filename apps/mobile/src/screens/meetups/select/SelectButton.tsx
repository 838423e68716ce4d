import { use, type ReactNode } from "react";
import { HeaderAction } from "../../../components/screen/Header";
import { useText } from "../../../text/catalogue";
import { SelectionContext } from "./use-selection";

export function SelectButton(): ReactNode {
  const text = useText();
  const selection = use(SelectionContext);
  if (!selection || selection.isOn) return null;
  return <HeaderAction label={text.selecting.start} onPress={() => selection.start()} />;
}

import { useState, type ReactNode } from "react";
import { Button } from "../../components/controls/Button";
import { FailureList } from "../../components/screen/FailureList";
import { useText } from "../../text/catalogue";

export function FailureDetails(): ReactNode {
  const text = useText();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <FailureList />;
  return <Button label={text.failure.showDetails} onPress={() => setIsOpen(true)} />;
}

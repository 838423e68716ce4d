import type { ReactNode } from "react";
import { BackButton, Header } from "./Header";
import { Screen } from "./Screen";

/** A pushed screen that can't draw its own header until it has read something. */
export function NotReady({
  title = "",
  children,
}: {
  title?: string;
  children?: ReactNode;
}): ReactNode {
  return <Screen header={<Header title={title} leading={<BackButton />} />}>{children}</Screen>;
}

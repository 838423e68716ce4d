import { createContext, use, useEffect, useRef, type ReactNode } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { SPACE } from "../../theme/tokens";
import { Announcement } from "../controls/Announcement";
import { Text } from "../controls/Text";

export type Reveal = (field: ViewInstance, reason: "error" | "wanted") => void;

/** How a field asks its form to scroll to it. */
export const RevealContext = createContext<Reveal | null>(null);

interface Props {
  label: string;
  /** Across from the label. */
  aside?: string;
  error?: string;
  /** Across from the error, so that the two are seen together. */
  counter?: ReactNode;
  /** Its form opens with it in view. */
  isWanted?: boolean;
  children: ReactNode;
}

export function Field({ label, aside, error, counter, isWanted, children }: Props): ReactNode {
  const view = useRef<ViewInstance>(null);
  const reveal = use(RevealContext);
  useEffect(() => {
    if (error !== undefined && view.current) reveal?.(view.current, "error");
  }, [error, reveal]);

  function show(): void {
    if (view.current) reveal?.(view.current, "wanted");
  }

  const name = (
    <Text kind="label" tone={error ? "danger" : "secondary"}>
      {label}
    </Text>
  );
  return (
    <View ref={view} onLayout={isWanted ? show : undefined} style={styles.field}>
      {aside === undefined ? (
        name
      ) : (
        <View style={styles.across}>
          {name}
          <Text kind="small" tone="secondary">
            {aside}
          </Text>
        </View>
      )}
      {children}
      {(error !== undefined || counter) && (
        <View style={styles.across}>
          <View style={styles.error}>
            {error !== undefined && <Announcement message={error} />}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.s - 2 },
  across: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.s },
  error: { flex: 1 },
});

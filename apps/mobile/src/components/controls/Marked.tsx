import { markMatches } from "@meetup/model";
import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";
import { themedStyles } from "../../theme/theme";

function Marked({ text, words }: { text: string; words: readonly string[] }): ReactNode {
  const styles = useStyles();
  return markMatches(text, words).map((run, index) =>
    run.isMatch ? (
      <NativeText key={index} testID="match" style={styles.match}>
        {run.text}
      </NativeText>
    ) : (
      run.text
    ),
  );
}

/** The inside of a `Text`, with the words of a search marked as by a highlighter. */
export function marked(text: string, words: readonly string[] | undefined): ReactNode {
  return words ? <Marked text={text} words={words} /> : text;
}

const useStyles = themedStyles((palette) => ({
  match: { borderRadius: 3, backgroundColor: palette.mark, color: palette.text },
}));

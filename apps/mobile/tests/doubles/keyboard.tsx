// react-native-keyboard-controller, whose work is all in worklets and native views. The keyboard
// lies over the window, which keeps its size, and only that library's scroll view makes room for it.
import { ScrollView } from "react-native";

const HEIGHT = 336;

const MockScrollView = (props) => <ScrollView {...props} contentInset={{ bottom: HEIGHT }} />;

jest.mock("react-native-keyboard-controller", () => ({
  ...require("react-native-keyboard-controller/jest"),
  KeyboardAwareScrollView: MockScrollView,
}));

export const keyboard = {
  /** Whether an element at the very end of its page stays behind the open keyboard. */
  covers(element) {
    for (let view = element; view; view = view.parent)
      if (view.props.contentInset?.bottom >= HEIGHT) return false;
    return true;
  },
};

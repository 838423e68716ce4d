// The native half of @react-native-community/datetimepicker: a dialog on Android, a view on iOS.
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { onAppKilled } from "../support/native";
import { settle } from "../support/settle";
import { isInStack } from "./native-stack";

type Mode = "date" | "time";

interface Picker {
  mode: Mode;
  value: number;
  timeZoneName?: string;
  /** Without a timestamp, the user cancelled. */
  answer(timestamp?: number): void;
}

let dialog: Picker | undefined;

function mockDialogModule(mode: Mode) {
  const open = (options: Pick<Picker, "value" | "timeZoneName">) =>
    new Promise((resolve) => {
      const answer = (timestamp?: number) => {
        dialog = undefined;
        const action = timestamp === undefined ? "dismissedAction" : `${mode}SetAction`;
        resolve({ action, timestamp, utcOffset: 0 });
      };
      dialog = { ...options, mode, answer };
    });
  return { __esModule: true, default: { open, dismiss: async () => dialog?.answer() } };
}

jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker", () =>
  mockDialogModule("date"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker", () =>
  mockDialogModule("time"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker", () =>
  mockDialogModule("date"),
);
jest.mock("@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker", () =>
  mockDialogModule("time"),
);

function inlinePickers(): Picker[] {
  return screen.container
    .queryAll(({ type }) => type === "RNDateTimePicker")
    .filter(isInStack)
    .map(({ props }) => ({
      mode: props.mode,
      value: props.date,
      timeZoneName: props.timeZoneName,
      answer: (timestamp) =>
        timestamp === undefined
          ? props.onPickerDismiss()
          : props.onChange({ nativeEvent: { timestamp, utcOffset: 0 } }),
    }));
}

function openPicker(mode: Mode) {
  const pickers = Platform.OS === "ios" ? inlinePickers() : [dialog];
  const picker = pickers.findLast((candidate) => candidate?.mode === mode);
  if (!picker) throw new Error(`No ${mode} picker is open.`);
  return picker;
}

/** The date and time that a picker shows for its value, in the zone that it was given. */
function shownBy({ value, timeZoneName }: Picker) {
  const [date, time] = new Date(value).toLocaleString("sv", { timeZone: timeZoneName }).split(" ");
  return { date, time: time.slice(0, 5) };
}

export const datePicker = {
  /** "2027-01-12" or "18:30". */
  shown: (mode: Mode) => shownBy(openPicker(mode))[mode],

  /** Picks "2027-01-12" in the open date picker, or "18:30" in the open time picker. */
  async choose(choice: string) {
    const mode = choice.includes(":") ? "time" : "date";
    const picker = openPicker(mode);
    const { date, time } = { ...shownBy(picker), [mode]: choice };
    const zone = picker.timeZoneName === "UTC" ? "Z" : "";
    await settle(() => picker.answer(new Date(`${date}T${time}${zone}`).getTime()));
  },

  cancel: (mode: Mode) => settle(() => openPicker(mode).answer()),
};

const closeDialog = () => void (dialog = undefined);
beforeEach(closeDialog);
onAppKilled(closeDialog);

// Controls are found by role, so new screens are covered too. For a longer run:
// TAP_STEPS=3000 TAP_SEED=7 npm test -- native tests/random-taps.test.tsx
import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { en } from "../src/text/en";
import { alerts, back, database, launchWithMeetups, restartApp, settle } from "./support";
import { tapAt, wait } from "./support/finger";

jest.unmock("../src/device/lifecycle/spare-time");

const STEPS = Number(process.env.TAP_STEPS ?? 120);
const SEED = Number(process.env.TAP_SEED ?? 1);
const ROLES = ["button", "checkbox", "radio", "tab"];
const TEXTS = ["Mina", "Ava", "Park", "민준", "100% 🙂", "", "x".repeat(60)];
// Among a month of days, these would seldom get their turn.
const WRITING = /^(Save|Add (meetup|friend|purpose)|New |Edit|Delete$|Merge|Undo)/;

let state = SEED;
function below(limit) {
  state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
  return Math.floor((state / 2 ** 32) * limit);
}
const oneOf = (items) => items[below(items.length)];

const nameOf = ({ props }) => props.accessibilityLabel ?? props["aria-label"] ?? "";
function kindOf(node) {
  if (node.type === "TextInput") return "input";
  const role = node.props.role ?? node.props.accessibilityRole;
  if (!ROLES.includes(role)) return null;
  return role === "button" && WRITING.test(nameOf(node)) ? "writing" : role;
}
const controls = () =>
  screen.container.queryAll((node) => kindOf(node) !== null && !isHiddenFromAccessibility(node));

const TITLES = {
  meetups: en.editor.newTitle,
  friends: en.friends.newTitle,
  purposes: en.purposes.newTitle,
};
const TABLES = Object.keys(TITLES);
const counts = () => TABLES.map((table) => database.query(`SELECT id FROM ${table}`).length);
const isAdding = () =>
  TABLES.map((table) => screen.queryByRole("heading", { name: TITLES[table] }) !== null);

/** The second tap lands on the same control if that is still there, and else on anything. */
async function tapAgain(first) {
  await wait(75);
  await wait(75 + below(130));
  const now = controls().filter((node) => kindOf(node) !== "input");
  if (alerts.current()) await alerts.press(oneOf(alerts.current().buttons));
  else if (now.length > 0) await tapAt(now.includes(first) ? first : oneOf(now));
}

/** Does something, and returns its name. */
async function step() {
  const luck = below(100);
  if (luck < 4) return restartApp().then(() => "(restart)");
  if (alerts.current()) {
    const answer = oneOf(alerts.current().buttons);
    await alerts.press(answer, () => luck < 50 && tapAgain());
    return `(dialog) ${answer}`;
  }
  if (luck < 7) return back.go().then(() => "(back)");

  const all = controls();
  const kind = oneOf([...new Set(all.map(kindOf))]);
  const control = oneOf(all.filter((node) => kindOf(node) === kind));
  const name = nameOf(control);
  if (kind === "input") await fireEvent.changeText(control, oneOf(TEXTS));
  else await tapAt(control);
  if (kind !== "input" && luck < 50) await tapAgain(control);
  return name;
}

test(
  `${STEPS} random taps, double taps and restarts lose nothing and double nothing`,
  async () => {
    await launchWithMeetups([
      ["2027-01-12T10:00", "Mina"],
      ["2027-01-19T18:00", "Mina", "Joon"],
      ["2027-01-25T12:00", "Theo"],
    ]);
    const trail = [];
    let deleted;
    let changes = 0;

    for (let index = 0; index < STEPS; index++) {
      const [before, wasAdding] = [counts(), isAdding()];
      const wasMerging = screen.queryByText(en.merge.chooseAgain) !== null;
      const name = await step();
      await settle();
      trail.push(name);
      const after = counts();

      let expected = before;
      if (name === "Save") {
        const stillAdding = isAdding();
        expected = before.map(
          (count, table) => count + Number(wasAdding[table] && !stillAdding[table]),
        );
      } else if (name === "Undo") {
        expected = before.map((count, table) => count + deleted[table]);
      } else if (name === `(dialog) ${en.erase.second.confirmLabel}`) {
        expected = [0, 0, en.purposes.names.length];
      } else if (name === "(dialog) Delete" || (name === "Merge" && wasMerging)) {
        const lost = Math.max(
          0,
          after.findIndex((count, table) => count < before[table]),
        );
        deleted = TABLES.map((_, table) => Number(table === lost));
        expected = before.map((count, table) => count - deleted[table]);
      }
      const last = trail.slice(-12);
      const hasCrashed = screen.queryByText(en.failure.crash.title) !== null;
      expect({ last, hasCrashed, counts: after }).toEqual({
        last,
        hasCrashed: false,
        counts: expected,
      });
      changes += Number(`${after}` !== `${before}`);
    }

    expect(changes).toBeGreaterThan(0);
    expect(database.query("PRAGMA foreign_key_check")).toEqual([]);
  },
  STEPS * 2000,
);

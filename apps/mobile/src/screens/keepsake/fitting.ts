// How large the picture's words can be. Every size and width is in its units.
import { roughWidth, widthInTwoLines } from "../../theme/text-width";

export const TEXT_ROOM = 324;
const LEAST_ON_ONE_LINE = 0.8;

const LABEL = 11;
const VALUE = 14;
const GUTTER = 12;
/** A fact that is wider even on two lines takes a third, and leaves the others their room. */
const WIDEST_FACT = 200;

/** A long title shrinks a little, and then takes two lines. */
export function titleSize(title: string, largest: number): number {
  const onOne = TEXT_ROOM / roughWidth(title, largest);
  const onTwo = Math.min(LEAST_ON_ONE_LINE, TEXT_ROOM / widthInTwoLines(title, largest));
  return Math.floor(largest * (onOne < LEAST_ON_ONE_LINE ? onTwo : Math.min(1, onOne)));
}

export interface Fact {
  label: string;
  value: string;
}

interface FactsLayout {
  labelSize: number;
  valueSize: number;
  columns: (Fact & { room: number })[];
}

/** Long facts take two lines. If that isn't enough, all shrink alike, and so keep one baseline. */
export function factsLayout(facts: readonly Fact[]): FactsLayout {
  const room = TEXT_ROOM - GUTTER * (facts.length - 1);
  const widthBy =
    (measure: typeof roughWidth) =>
    ({ label, value }: Fact): number =>
      Math.min(WIDEST_FACT, Math.max(roughWidth(label, LABEL), measure(value, VALUE)) + 1);
  const totalOf = (widthOf: (fact: Fact) => number): number =>
    facts.reduce((sum, fact) => sum + widthOf(fact), 0);

  const onOne = widthBy(roughWidth);
  const even = (): number => Math.max(...facts.map(onOne));
  const widthOf = [even, onOne].find((each) => totalOf(each) <= room) ?? widthBy(widthInTwoLines);
  const stretch = room / totalOf(widthOf);
  const scale = Math.min(1, stretch);
  return {
    labelSize: LABEL * scale,
    valueSize: VALUE * scale,
    columns: facts.map((fact) => ({ ...fact, room: widthOf(fact) * stretch })),
  };
}

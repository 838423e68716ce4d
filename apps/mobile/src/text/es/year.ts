import type { Catalogue } from "../en";
import { friendCount, meetupCount } from "./grammar";

export const year: Catalogue["year"] = {
  previous: "Año anterior",
  next: "Año siguiente",
  choose: (year) => `${year}, elegir un año`,
  pickYear: "Elige un año",
  pickMonth: "Elige un mes",
  totals: (meetups, friends) =>
    friends === 0 ? meetupCount(meetups) : `${meetupCount(meetups)} con ${friendCount(friends)}`,
  totalWith: (meetups, name) =>
    `${meetups === 0 ? "Ningún encuentro" : meetupCount(meetups)} con ${name}`,
  newcomers: "Caras nuevas del año",
  month: (name, year, count) => `${name}, ${meetupCount(count)} en ${year}`,
};

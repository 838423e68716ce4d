import type { Catalogue } from "../en";
import { friendCount, meetupCount } from "./grammar";

export const book: Catalogue["book"] = {
  title: (name) => `Diario de ${name}`,
  unnamedTitle: "Mi diario",
  totals: (meetups, friends) => `${meetupCount(meetups)} con ${friendCount(friends)}`,
  meetupCount,
  madeOn: (date) => `Creado con Friend Meetup Log, ${date}`,
  years: "Años",
  headings: {
    date: "Fecha",
    time: "Hora",
    friends: "Amigos",
    place: "Lugar",
    purpose: "Motivo",
    memo: "Nota",
  },
};

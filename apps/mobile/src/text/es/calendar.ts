import type { Catalogue } from "../en";
import { listOf, meetupCount, photoCount } from "./grammar";
import { meetups } from "./meetups";

export const calendar: Catalogue["calendar"] = {
  greetings: {
    first: "¡Anota tu primer encuentro!",
    quiet: "Todo muy tranquilo… ¿Y si ves a alguien?",
    nice: "Buenos ratos este mes.",
    social: "¡Cuánta vida social últimamente!",
    busy: "¡Qué mes! No olvides descansar.",
  },
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  today: "Hoy",
  showYear: (month) => `${month}, ver el año`,
  editMyCharacter: "Editar mi personaje",
  day: (date, met) => {
    if (!met) return date;
    const names = listOf(met.faces.map((face) => face?.name ?? meetups.friendRemoved));
    return met.faces[0] ? `${date}, con ${names}` : `${date}, ${names}`;
  },
  birthdayOf: (name) => `Cumpleaños de ${name}`,
  photos: photoCount,
  photosHint: "Las muestra en sus días",
  more: (count) => `+${count}`,
  noCast: "Aquí se reúnen los amigos que veas este mes",
  planned: "planeado",
  castMember: ({ friend, count, hasPlanned }) =>
    `${friend.name}, ${count === 0 && hasPlanned ? "planeado" : meetupCount(count)}`,
  spotlightHint: "Resalta sus días",
  previousDay: "Día anterior",
  nextDay: "Día siguiente",
  dayCount: meetupCount,
  emptyDay: "No hay encuentros este día",
  addHere: "Añadir a este día",
};

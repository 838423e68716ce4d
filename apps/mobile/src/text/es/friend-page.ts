import type { Catalogue } from "../en";
import { figure, meetupCount, plural } from "./grammar";

export const friendPage: Catalogue["friendPage"] = {
  open: (name, count) => `${meetupCount(count)} con ${name}`,
  ranked: (rank, name, count) => `N.º ${rank}, ${name}, ${meetupCount(count)}`,
  count: meetupCount,
  since: (count, month) =>
    plural(count, `1 encuentro, en ${month}`, `${figure(count)} encuentros desde ${month}`),
  archived: "En Archivados",
  empty: (name) => `Aquí estarán tus encuentros con ${name}.`,
  next: (days, day, time) => `Próximo: ${["hoy", "mañana"][days] ?? day}, ${time}`,
  note: "Para recordar",
  lastTime: "La última vez",
  lastMemo: "Última nota",
  months: "Los últimos 12 meses",
  companions: "A menudo con",
  latestCompanions: (count) => `A menudo con, en los últimos ${count} encuentros`,
  companion: (name, count) => `${name}, ${meetupCount(count)} en común`,
};

import type { Catalogue } from "../en";
import { counted, figure, meetupCount } from "./grammar";

export const stats: Catalogue["stats"] = {
  period: "Periodo",
  periods: {
    thisMonth: "Este mes",
    lastThreeMonths: "3 meses",
    thisYear: "Este año",
    allTime: "Todo",
  },
  earlier: "Anterior",
  later: "Siguiente",
  choose: (period) => `${period}, elegir un periodo`,
  between: (first, firstYear, last, year) =>
    firstYear === year ? `${first} – ${last} ${year}` : `${first} ${firstYear} – ${last} ${year}`,
  since: (month) => `Desde ${month}`,
  past: {
    empty: (period) => `No hubo encuentros en ${period}`,
    amongMet: (period) => `De quienes viste en ${period}`,
    metEarlier: (period) => `Los viste antes, pero no en ${period}`,
    asOf: (lastDay) => `Hasta el ${lastDay}`,
    daysBefore: (days) => (days === 0 ? "Ese día" : `${counted(days, "día")} antes`),
  },
  empty: {
    thisMonth: "No hay encuentros este mes",
    lastThreeMonths: "No hay encuentros en los últimos 3 meses",
    thisYear: "No hay encuentros este año",
    allTime: "Aún no hay encuentros",
  },
  total: "Total de encuentros",
  byWeek: "Encuentros por semana",
  weekName: (first, last) => (first === last ? `Día ${first}` : `Del ${first} al ${last}`),
  weekTick: (first, last) => (first === last ? `${first}` : `${first}–${last}`),
  yearTick: (year) => `’${String(year).slice(2)}`,
  byMonth: "Encuentros por mes",
  byYear: "Encuentros por año",
  graph: (title, bars) =>
    `${title}. ${bars.map(({ name, count }) => `${name}: ${figure(count ?? 0)}`).join(", ")}`,
  monthsOf: (year) => `${year}, por mes`,
  earlierYear: "Año anterior",
  laterYear: "Año siguiente",
  topFriends: "A quienes más ves",
  ranked: (rank, name, count) => `${rank}. ${name}, ${meetupCount(count)}`,
  rank: (rank) => `${rank}.`,
  purposes: "Motivos",
  rankedPurpose: (rank, name, count, percent) =>
    `${rank}. ${name}, ${meetupCount(count)}, ${percent}\u00a0%`,
  count: meetupCount,
  noneLeft: "Aquí ya no quedan encuentros",
  percent: (percent) => `${percent}\u00a0%`,
  mostRecent: "A quien viste por última vez",
  longestUnseen: "Más tiempo sin ver",
  amongMet: {
    thisMonth: "De quienes viste este mes",
    lastThreeMonths: "De quienes viste en los últimos 3 meses",
    thisYear: "De quienes viste este año",
    allTime: "De quienes has visto hasta ahora",
  },
  metEarlier: {
    thisMonth: "Los viste antes, pero no este mes",
    lastThreeMonths: "Los viste antes, pero no en los últimos 3 meses",
    thisYear: "Los viste antes, pero no este año",
    allTime: "Los viste antes, pero no últimamente",
  },
  daysAgo: (days) => (days === 0 ? "Hoy" : `Hace ${counted(days, "día")}`),
  days: (days) => counted(days, "día"),
  lastMet: (date) => `El ${date}`,
};

import type { Catalogue } from "../en";
import { common, question } from "./common";
import { counted, figure, listOf, meetupCount, plural } from "./grammar";

const ARCHIVE = "Archivar";

export const countWithPlans = (count: number, planned: number): string =>
  meetupCount(count) + (planned > 0 ? ` (${counted(planned, "planeado")})` : "");

function whatStays(name: string, count: number, planned: number): string {
  if (count === 0) return `${name} no está en ningún encuentro.`;
  return `${name} está en ${countWithPlans(count, planned)}, que ${plural(count, "seguirá", "seguirán")} en tu diario sin ${name}.`;
}

export const friends: Catalogue["friends"] = {
  add: "Añadir amigo",
  empty: "Crea tu primer amigo",
  notMetYet: "Aún sin encuentros",
  lastMet: (daysAgo, day) => `Última vez: ${["hoy", "ayer"][daysAgo] ?? day}`,
  nextPlan: (daysAhead, day) => `Próxima vez: ${["hoy", "mañana"][daysAhead] ?? day}`,
  order: { name: "Por nombre", lastMet: "Por última vez", mostMet: "Por frecuencia" },
  overdue: "Cuánto tiempo sin verse",
  plan: "Planear",
  planWith: (name) => `Planear con ${name}`,
  rest: (name) => `No sugerir a ${name} durante 30 días`,
  everyone: "Todos",
  archive: ARCHIVE,
  unarchive: "Desarchivar",
  archivedCount: (count) => `Archivados (${figure(count)})`,
  addHint: "Pulsa Intro tras cada nombre o pega una lista.",
  added: (last, others) =>
    others === 0 ? `Añadiste a ${last}` : `Añadiste a ${last} y a ${figure(others)} más`,
  alreadyHere: (names) =>
    `Ya ${plural(names.length, "estaba", "estaban")} en tu diario: ${listOf(names)}`,
  repeated: (names) => `Nombres repetidos, añadidos una sola vez: ${listOf(names)}`,
  takenLook: (names) => `El mismo personaje que ${listOf(names)}`,
  ownLook: "El mismo personaje que el tuyo",
  newTitle: "Nuevo amigo",
  editTitle: "Editar amigo",
  myCharacter: "Mi personaje",
  me: "Yo",
  name: "Nombre",
  note: "Apuntes",
  noteHint: "Algo que recordar la próxima vez",
  birthday: {
    label: "Cumpleaños",
    add: "Añadir cumpleaños",
    on: (day) => `Cumpleaños: ${day}`,
    soon: (daysAhead, day) => `Cumple años ${["hoy", "mañana"][daysAhead] ?? `el ${day}`}`,
    remove: "Quitar cumpleaños",
    none: "Sin fecha de cumpleaños",
  },
  color: "Color",
  face: "Cara",
  colors: [
    "Coral",
    "Naranja",
    "Amarillo",
    "Lima",
    "Verde",
    "Menta",
    "Celeste",
    "Azul",
    "Violeta",
    "Rosa",
    "Frambuesa",
    "Cacao",
  ],
  faces: [
    "Bolita",
    "Gato",
    "Oso",
    "Conejo",
    "Gota",
    "Flor",
    "Gafas",
    "Fantasma",
    "Rana",
    "Estrella",
  ],
  preview: (color, face) => `${face} de color ${color.toLowerCase()}`,
  namesake: (name) => `Ya tienes a alguien que se llama ${name}. Puedes repetir el nombre.`,
  deleteQuestion: (name, count, planned, canArchive) => ({
    ...question(
      `¿Eliminar a ${name}?`,
      canArchive
        ? `${whatStays(name, count, planned)} Para conservarlo todo, elige Archivar.`
        : whatStays(name, count, planned),
      common.delete,
    ),
    gentlerLabel: canArchive ? ARCHIVE : undefined,
  }),
};

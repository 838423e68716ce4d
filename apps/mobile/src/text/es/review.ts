import type { Catalogue } from "../en";
import { counted, figure, photoCount, plural } from "./grammar";

const stateOf = (isOn: boolean): string => (isOn ? "Activado" : "Desactivado");

export const review: Catalogue["review"] = {
  title: "Restaurar",
  heading: (date) => `Copia del ${date}`,
  toAdd: {
    friends: "Amigos que se añadirán",
    purposes: "Motivos que se añadirán",
    meetups: "Encuentros que se añadirán",
  },
  differences: (count) => counted(count, "diferencia"),
  pickHint: "Elige la versión que quieras. Solo esa se guardará en tu diario.",
  keepAll: "Conservar las mías",
  takeAll: "Usar las de la copia",
  tally: ({ kept, taken, combined }) =>
    `${figure(kept)} de tu diario · ${figure(taken)} de la copia${combined > 0 ? ` · ${counted(combined, "combinada")}` : ""}`,
  dropsPhotos: (count) =>
    `${plural(count, "Se eliminará", "Se eliminarán")} ${figure(count)} de tus fotos.`,

  sides: {
    diary: "En tu diario",
    backup: "En la copia",
    combined: "Tu versión, más lo que le falta",
    both: "Conservar los dos",
  },
  keepsBoth: "Son dos encuentros. El de la copia se añade junto al tuyo.",
  version: (side, details) => [side, ...details].join(", "),
  detail: (label, value) => `${label}: ${value}`,
  kinds: { setting: "Ajuste", friend: "Amigo", purpose: "Motivo" },
  meetupOn: (date) => `Encuentro · ${date}`,
  pairOn: (date) => `Parece el mismo encuentro · ${date}`,
  titles: {
    character: "Mi personaje",
    reminders: "Recordatorios de notas",
    memories: "Un día como hoy",
  },

  namesake: {
    title: (name) => `¿${name} es la misma persona?`,
    renamed: (theirs, ours) => `¿${theirs}, de la copia, es ${ours}?`,
    sides: { diary: "La misma persona", backup: "Dos personas distintas" },
    diary: "Los encuentros de la copia pasan a la persona que ya tienes.",
    backup: "La persona de la copia se añade junto a la tuya.",
  },

  labels: {
    when: "Fecha y hora",
    place: "Lugar",
    purpose: "Motivo",
    friends: "Amigos",
    memo: "Nota",
    note: "Apuntes",
  },
  when: (date, time) => `${date}, ${time}`,
  look: (name, color, face) => `${name} (${color}, ${face})`,
  on: stateOf(true),
  off: stateOf(false),
  remindsAfter: (isOn, hours) =>
    `${stateOf(isOn)}, ${counted(hours, "hora")} después de un encuentro`,
  archived: "En Archivados",
  notArchived: "Sin archivar",
  noMemo: "Sin nota",
  noNote: "Sin apuntes",
  photos: (count) => (count === 0 ? "Sin fotos" : photoCount(count)),
  reordered: (count) => `Las mismas ${figure(count)} fotos, en otro orden`,
  deletesPhotos: (count) => `Al elegir esta versión, pierdes ${photoCount(count)} que no incluye.`,
};

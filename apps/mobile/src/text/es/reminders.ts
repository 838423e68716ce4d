import type { Catalogue } from "../en";

export const reminders: Catalogue["reminders"] = {
  channel: "Recordatorios de notas",
  body: (place) =>
    place === ""
      ? "¿Qué tal tu encuentro? Añade una nota."
      : `¿Qué tal tu encuentro en ${place}? Añade una nota.`,
};

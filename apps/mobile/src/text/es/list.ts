import type { Catalogue } from "../en";
import { counted } from "./grammar";

export const list: Catalogue["list"] = {
  empty: "Aún no hay encuentros",
  noMatch: "Ningún encuentro coincide con tu búsqueda",
  nothingHas: (words) => `No hay nada con ${words.map((word) => `«${word}»`).join(" ni ")}`,
  noNameOrNote: "No aparece en ningún nombre ni en los apuntes",
  matches: (count) => counted(count, "resultado"),
  savedButHidden: "Encuentro guardado. Tu búsqueda lo oculta.",
  openSaved: "Abrir",
  searchHint: "Lugar, nota, amigo o mes",
  clearSearch: "Borrar la búsqueda",
  order: { newest: "Más recientes", oldest: "Más antiguos" },
  jump: (month) => `${month}, elegir un mes`,
  comingUp: "Próximamente",
  comingUpName: (count) => `Próximamente, ${counted(count, "plan", "planes")}`,
  yearsAgo: (years) => `Hoy hace ${counted(years, "año")}`,
  hideMemory: "Ocultar por hoy",
};

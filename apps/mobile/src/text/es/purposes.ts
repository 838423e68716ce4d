import type { Catalogue } from "../en";
import { common, question } from "./common";
import { meetupCount, plural } from "./grammar";

export const purposes: Catalogue["purposes"] = {
  title: "Motivos",
  builtIn: "Predefinidos",
  names: ["Comida", "Café", "Copas", "Estudio", "Pasatiempo", "Viaje", "Celebración", "Otro"],
  add: "Añadir motivo",
  newTitle: "Nuevo motivo",
  editTitle: "Editar motivo",
  label: "Nombre",
  deleteQuestion: (label, count) =>
    question(
      `¿Eliminar «${label}»?`,
      count === 0
        ? "Ningún encuentro tiene este motivo."
        : `${meetupCount(count)} ${plural(count, "pasará", "pasarán")} a «Otro».`,
      common.delete,
    ),
};

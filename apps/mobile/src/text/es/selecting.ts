import type { Catalogue } from "../en";
import { common, question } from "./common";
import { counted, meetupCount, plural } from "./grammar";

export const selecting: Catalogue["selecting"] = {
  start: "Marcar",
  done: "Listo",
  all: "Todos",
  none: "Ninguno",
  count: (count) => counted(count, "marcado"),
  deleteQuestion: (count) =>
    question(
      `¿Eliminar ${meetupCount(count)}?`,
      "También se eliminarán sus notas y sus fotos.",
      common.delete,
    ),
  title: meetupCount,
  presentPlaces: "Usados en estos encuentros",
  replacedPlaces: "Lugares que se cambiarán",
  clearPlace: "Quitar el lugar",
  addOrRemove: "Añadir o quitar amigos",
  addFriends: "Añadir",
  removeFriends: "Quitar",
  nobodyLeft: "Si un encuentro fuera a quedarse sin nadie, se deja como está.",
  lastFriendKept: (count) =>
    `No se ${plural(count, "cambió", "cambiaron")} ${meetupCount(count)}, porque no habría quedado nadie.`,
  outcomes: {
    meetupsDeleted: "Encuentros eliminados",
    meetupChanged: "Encuentro modificado",
    meetupsChanged: "Encuentros modificados",
  },
  lastImport: {
    title: "Última importación",
    shortTitle: "Importación",
    added: (count) => counted(count, "añadido"),
    changed: (count) => counted(count, "modificado"),
    changedNote: "Ya estaban en tu diario. La importación solo los completó.",
    deleteWarning: (count) =>
      `Ya ${plural(count, "estaba", "estaban")} en tu diario antes de la importación.`,
    empty: "Aquí no hay encuentros",
  },
};

import type { Catalogue } from "../en";
import type { Question } from "../shapes";
import { figure } from "./grammar";

export const common: Catalogue["common"] = {
  back: "Atrás",
  cancel: "Cancelar",
  save: "Guardar",
  edit: "Editar",
  delete: "Eliminar",
  search: "Buscar",
  settings: "Ajustes",
  unread: "No se pudo leer tu diario.",
  tryAgain: "Reintentar",
  close: "Cerrar",
  openSettings: "Abrir ajustes",
  editWholeText: "Editar todo el texto",
  showMore: (count) => `Ver más (${figure(count)})`,
  discardQuestion: {
    title: "¿Descartar los cambios?",
    message: "Aún no se han guardado.",
    confirmLabel: "Descartar",
    cancelLabel: "Seguir editando",
  },
  counter: (count, limit) => `${count} de ${limit}`,
  tabs: { Calendar: "Calendario", Meetups: "Encuentros", Stats: "Estadísticas", Friends: "Amigos" },
};

export function question(title: string, message: string, confirmLabel: string): Question {
  return { title, message, confirmLabel, cancelLabel: common.cancel };
}

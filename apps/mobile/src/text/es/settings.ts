import type { Catalogue } from "../en";
import { counted } from "./grammar";

export const settings: Catalogue["settings"] = {
  reminders: "Recordatorios",
  reminderToggle: "Recordatorios de notas",
  reminderHint: "Un aviso tras un encuentro que aún no tiene nota.",
  delay: "Cuánto después de la hora del encuentro",
  hours: (hours) => counted(hours, "hora"),
  needsOpenPage:
    "En un navegador, los recordatorios solo llegan con esta página abierta en un equipo de escritorio.",
  remindersBlocked:
    "No llegará ningún recordatorio hasta que permitas las notificaciones, en Permisos.",
  memories: "Recuerdos",
  memoryToggle: "Un día como hoy",
  memoryHint: "Un encuentro de esta fecha en otro año, al principio de Encuentros.",
};

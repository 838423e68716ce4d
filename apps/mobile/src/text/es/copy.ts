import type { Catalogue } from "../en";
import { question } from "./common";
import { friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

const DELETED_STAY =
  "Lo que elimines sigue en la carpeta hasta que lo sustituyan copias posteriores.";

const onlyIn =
  (place: string) =>
  (count: number): string =>
    `${meetupCount(count)} solo ${plural(count, "está", "están")} en ${place}`;

export const copy: Catalogue["backup"]["copy"] = {
  section: "Copia automática",
  keep: "Mantener una copia en una carpeta",
  note: `Elige una tarjeta de memoria o una carpeta que se sincronice fuera de este dispositivo. Si la carpeta solo está aquí, se pierde con él. ${DELETED_STAY}`,
  inDeviceBackup:
    "Si haces copias de este iPhone en iCloud o en un equipo, también incluyen tu diario.",
  currentAt: (moment) => `Copiado por última vez: ${moment}`,
  lacksLater: "Los cambios posteriores no están en la copia.",
  notYet:
    "Aún no hay una copia completa. Se hace mientras la aplicación está abierta y no la usas.",
  problems: {
    unreachable: "No se puede acceder a la carpeta. Puede que falte la tarjeta o el permiso.",
    full: "No hay espacio suficiente. Libera un poco o elige otra carpeta.",
    damaged: "El diario está dañado, así que la copia se queda como estaba hasta que lo repares.",
  },
  reconnect: "Volver a conectar la carpeta",
  change: "Elegir otra carpeta",
  stop: "Dejar de mantener la copia",
  stopQuestion: question(
    "¿Dejar de mantener la copia?",
    "Lo que hay en la carpeta se queda allí.",
    "Detener",
  ),
  staysAfterErase: "La copia automática se detiene. Su carpeta se conserva, con tu diario dentro.",
  needsAttention: "La copia automática se ha detenido",
  restoreFrom: "Restaurar desde una carpeta",
  whichCopy: "¿Qué copia?",
  newest: (moment) => `La más reciente: ${moment}`,
  counts: ({ meetups, friends, photos }) =>
    listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)]),
  fromHere: "De este diario",
  fromElsewhere: (tag) => `De otro dispositivo o de un diario eliminado (${tag})`,
  insteadOf: (moment) =>
    `La copia del ${moment} está incompleta o dañada, así que esta es la siguiente en buen estado.`,
  partial:
    "La carpeta está incompleta. Si aún se está sincronizando, vuelve a restaurar cuando termine.",
  goOn: {
    question: (place) => `¿Seguir manteniendo una copia en ${place}?`,
    note: `La aplicación mantendrá esta carpeta al día. ${DELETED_STAY}`,
    keep: "Mantener la copia",
  },
  onlyOnPhone: onlyIn("este teléfono"),
  onlyInBrowser: onlyIn("este navegador"),
  backUp: "Hacer copia",
  rest: "Ocultar durante 30 días",
};

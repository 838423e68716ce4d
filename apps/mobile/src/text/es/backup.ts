import type { RestoreSummary } from "@meetup/backup";
import type { Catalogue } from "../en";
import { causeOf } from "./backup-problems";
import { copy } from "./copy";
import { counted, friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

function adding(summary: RestoreSummary, one: string, many: string): string {
  const { meetups, friends, photos, purposes } = summary;
  const items = [
    meetups > 0 && meetupCount(meetups),
    friends > 0 && friendCount(friends),
    photos > 0 && photoCount(photos),
    purposes > 0 && counted(purposes, "motivo"),
  ];
  const verb = plural(meetups + friends + photos + purposes, one, many);
  return `${verb} ${listOf(items.filter((item) => item !== false))}.`;
}

const lostPhotos = (count: number): string =>
  counted(count, "foto perdida o dañada", "fotos perdidas o dañadas");

export const backup: Catalogue["backup"] = {
  copy,
  section: "Copia de seguridad",
  backUp: "Hacer una copia",
  lastBackup: "Última copia en archivo",
  never: "Aún no hay ninguna",
  madeAt: (date, time) => `${date}, ${time}`,
  restoreFrom: "Restaurar una copia",
  note: "Una copia es un solo archivo con todo tu diario y sus fotos. Guárdala también fuera de este teléfono, en otro equipo o en un disco.",
  notDownloads: "Android no permite elegir Descargas. Elige Documentos o una carpeta tuya.",
  newerMeetups: (count) =>
    counted(
      count,
      "encuentro añadido o modificado desde tu última copia",
      "encuentros añadidos o modificados desde tu última copia",
    ),
  unsavedMeetups: (count) =>
    `${meetupCount(count)} solo ${plural(count, "está", "están")} en este dispositivo`,
  hasReport: "Hay un aviso sobre la copia",
  due: "Es hora de hacer una copia",
  restore: "Restaurar",
  jobs: {
    backUp: "Haciendo la copia…",
    check: "Revisando la copia…",
    restore: "Restaurando…",
    export: "Exportando…",
  },
  keepOpen: "Deja la app abierta hasta que termine.",

  holds: ({ meetups, friends, photos }) =>
    `Contiene ${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}. Guárdala también fuera de este dispositivo.`,
  notMade: "No se hizo ninguna copia.",
  backupFaults: {
    full: "No hay espacio suficiente. Libera un poco o elige otra ubicación.",
    damaged: "El diario de este dispositivo está dañado.",
    unknown: "Vuelve a intentarlo o elige otra ubicación.",
  },

  review: {
    adds: (summary) => adding(summary, "Se añadirá", "Se añadirán"),
    refills: (count) => `${plural(count, "Se recuperará", "Se recuperarán")} ${lostPhotos(count)}.`,
    rejoins: (count) =>
      `Los amigos o motivos eliminados volverán a ${meetupCount(count)} que no has editado desde entonces.`,
  },
  restored: {
    adds: (summary) => adding(summary, "Se añadió", "Se añadieron"),
    refills: (count) => `${plural(count, "Se recuperó", "Se recuperaron")} ${lostPhotos(count)}.`,
    rejoins: (count) => `Los amigos o motivos eliminados volvieron a ${meetupCount(count)}.`,
  },
  took: (count) => `Se usó la versión de la copia en ${counted(count, "diferencia")}.`,
  combined: (count) => `Se completó tu versión en ${counted(count, "diferencia")}.`,
  kept: (count) => `Se conservó tu versión en ${counted(count, "diferencia")}.`,
  nothingToAdd: "No hay nada que añadir: tu diario ya lo tiene todo.",
  withoutFile: (count) =>
    counted(
      count,
      "foto no tiene archivo en la copia y se ve como un recuadro vacío.",
      "fotos no tienen archivo en la copia y se ven como recuadros vacíos.",
    ),
  damagedPhotos: (count) =>
    counted(
      count,
      "foto está incompleta o dañada en la copia y puede verse solo en parte.",
      "fotos están incompletas o dañadas en la copia y pueden verse solo en parte.",
    ),
  cause: causeOf,
  restoreFaults: {
    full: "No hay espacio suficiente en este dispositivo. Libera un poco y vuelve a intentarlo.",
    damaged: "El diario de este dispositivo está dañado. Repáralo y vuelve a intentarlo.",
    unknown: "No se pudo escribir en el diario. Vuelve a intentarlo.",
  },
  unchanged: "Tu diario no ha cambiado.",
};

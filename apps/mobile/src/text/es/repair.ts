import type { Catalogue } from "../en";
import { question } from "./common";
import { counted, friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

const lostNames = (count: number): string =>
  plural(
    count,
    "perdió su nombre y se llama «? 1».",
    "perdieron su nombre y se llaman «? 1», «? 2», etc.",
  );

export const repair: Catalogue["repair"] = {
  action: "Apartar y reparar",
  shortAction: "Reparar",
  question: question(
    "¿Reparar tu diario?",
    "El archivo dañado queda apartado en este dispositivo. Todo lo que aún se pueda leer pasa con tus fotos a un diario en buen estado.",
    "Reparar diario",
  ),
  working: { title: "Reparando tu diario", message: "Deja la app abierta hasta que termine." },
  stopped: {
    title: "La reparación no terminó",
    message:
      "El archivo dañado y tus fotos siguen en este dispositivo. Libera espacio y vuelve a intentarlo. También puedes omitir la reparación, abrir lo que ya se salvó y restaurar una copia.",
  },
  skip: "Omitir la reparación",
  skipQuestion: question(
    "¿Omitir la reparación?",
    "No se podrá retomar, así que el resto solo se recupera con una copia. El archivo dañado se podrá exportar desde Ajustes.",
    "Omitir",
  ),
  done: "Tu diario está reparado",
  nothingRead: {
    title: "Tu nuevo diario está listo",
    message:
      "No se pudo leer nada del archivo dañado. Con una copia puedes recuperar tus encuentros.",
  },
  holds: ({ meetups, friends, photos }) =>
    `Contiene ${listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)])}.`,
  cost: "Lo que se perdió",
  lost: {
    meetups: (count) => `No se ${plural(count, "pudo", "pudieron")} leer ${meetupCount(count)}.`,
    memos: (count) =>
      `${meetupCount(count)} ${plural(count, "puede", "pueden")} haber perdido su nota.`,
    friendNames: (count) => `${friendCount(count)} ${lostNames(count)}`,
    purposeLabels: (count) => `${counted(count, "motivo")} ${lostNames(count)}`,
    photos: (count) =>
      `${photoCount(count)} se ${plural(count, "quedó", "quedaron")} sin encuentro.`,
  },
  lostProfile: "No se pudieron leer tu personaje ni tus ajustes.",
  lostUnusedNames: "Pueden faltar amigos o motivos que no tenían encuentros.",
  cutShort:
    "Se perdió el final del archivo, así que puede faltar más de lo que se alcanza a contar.",
  restoreAdvice: "Una copia anterior puede llenar los huecos: restáurala y elige sus versiones.",
  backedUpFromDamage: "El archivo del diario está dañado, y esto es todo lo que se pudo leer.",
  openDiary: "Abrir el diario",
};

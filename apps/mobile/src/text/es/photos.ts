import { PHOTO_LIMIT } from "@meetup/model";
import type { Catalogue } from "../en";
import { figure, listOf, photoCount, plural } from "./grammar";

const couldNot = (verb: string, names: readonly string[]): string =>
  `No se ${plural(names.length, "pudo", "pudieron")} ${verb} ${listOf(names)}`;

export const photos: Catalogue["photos"] = {
  field: "Fotos",
  add: "Añadir foto",
  name: (index, count) => `Foto ${figure(index + 1)} de ${figure(count)}`,
  unnamed: (index) => `la foto ${index + 1}`,
  position: (index, count) => `${figure(index + 1)} / ${figure(count)}`,
  missing: "Falta la foto",
  missingName: (name) => `${name}, no disponible`,

  waiting: (index) => `Foto ${index + 1} en espera`,
  working: (index) => `Añadiendo la foto ${index + 1}`,
  saveWaits: "Se guardará en cuanto las fotos estén listas…",
  lost: "La app se cerró antes de añadir tus fotos. Vuelve a elegirlas.",

  cover: "Portada",
  arrange: (index, count) => `Mover la foto ${index + 1} de ${count}`,
  arrangeHint: "Arrastra o toca una foto para moverla.",
  moveEarlier: "Mover antes",
  moveLater: "Mover después",
  moved: (index, count) => `Ahora es la foto ${index + 1} de ${count}`,
  remove: (index) => `Quitar la foto ${index + 1}`,

  denied: "El acceso a las fotos está desactivado. Puedes guardar este encuentro sin fotos.",
  takenOn: (date, time) => `Tomada el ${date}\n${time}`,
  takeDate: "Usar esta fecha",

  open: (index, count) => `Abrir la foto ${index + 1} de ${count}`,
  previous: "Foto anterior",
  next: "Foto siguiente",

  problems: ({ hasPickerFailed, leftOut, unreadable, unreadableHeic, unstored }) =>
    [
      hasPickerFailed &&
        "No se pudieron obtener las fotos de tu galería. Vuelve a intentarlo o elige menos.",
      leftOut > 0 &&
        `${plural(leftOut, "Se omitió", "Se omitieron")} ${photoCount(leftOut)}: en un encuentro caben ${PHOTO_LIMIT}.`,
      unreadable.length > 0 && `${couldNot("añadir", unreadable)}. Prueba con otra foto.`,
      unreadableHeic.length > 0 &&
        `${couldNot("añadir", unreadableHeic)}: el formato HEIC no se puede abrir aquí. Prueba en formato JPEG.`,
      unstored.length > 0 &&
        `${couldNot("guardar", unstored)}. Libera espacio y vuelve a intentarlo.`,
    ].filter((message) => message !== false),
};

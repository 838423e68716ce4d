import type { Catalogue } from "../en";

export const keepsake: Catalogue["keepsake"] = {
  title: "Recuerdo",
  year: (year) => String(year),
  mostly: "Sobre todo",
  mostOften: "Más a menudo",
  ourPlace: "Nuestro lugar",
  usualPlace: "Lo más visitado",
  busiestMonth: "Mes más activo",
  changePhoto: (index) => `Cambiar la foto ${index + 1}`,
  choosePhoto: "Elige una foto",
  pickPhoto: (index, title, day) => `Usar la foto ${index + 1}, ${title}, ${day}`,
  thisPhoto: "Esta",
  inUse: "En uso",
  swapHint: "Elige una en uso para intercambiarlas.",
  leaveOut: "Dejar fuera",
  hint: "Toca una foto para cambiarla. Las notas nunca salen en la imagen.",
  hintWithoutPhotos: "Las notas nunca salen en la imagen.",
  save: "Guardar imagen",
  saving: "Guardando…",
  saved: "Imagen guardada",
  empty: "Anota un encuentro en este año y tendrá su recuerdo.",
};

import type { Catalogue } from "../en";
import { figure, plural } from "./grammar";

export const album: Catalogue["album"] = {
  heading: "Fotos",
  all: (count) => plural(count, "Ver", `Ver las ${figure(count)}`),
  allName: (count) => plural(count, "Ver la foto", `Ver las ${figure(count)} fotos`),
  ofFriend: (name) => `Fotos con ${name}`,
  ofYear: (year) => `Fotos de ${year}`,
  ofYearWith: (year, name) => `${year} con ${name}`,
  open: (index, title, day) => `Abrir la foto ${index + 1}, ${title}, ${day}`,
  captionHint: "Abre este encuentro",
  empty: "No hay fotos",
};

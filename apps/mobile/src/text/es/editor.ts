import type { Catalogue } from "../en";
import { friendCount } from "./grammar";

export const editor: Catalogue["editor"] = {
  newTitle: "Nuevo encuentro",
  editTitle: "Editar encuentro",
  sameAgain: "Lo de siempre",
  chosen: friendCount,
  nobodyChosen: "Aún no has elegido a nadie",
  circle: "Suelen venir también",
  friends: "Amigos",
  newFriend: "Nuevo amigo",
  findFriend: "Buscar a un amigo",
  noFriendFound: "No hay nadie con ese nombre",
  purpose: "Motivo",
  date: "Fecha",
  time: "Hora",
  place: "Lugar",
  memo: "Nota",
  gone: "Esto ya no está en tu diario.",
  saveAsNew: "Guardar como nuevo",
};

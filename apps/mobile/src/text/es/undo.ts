import type { Catalogue } from "../en";

export const undo: Catalogue["undo"] = {
  action: "Deshacer",
  done: {
    meetupDeleted: "Encuentro eliminado",
    friendDeleted: "Amigo eliminado",
    friendRested: "Aviso oculto 30 días",
    friendAdded: "Amigo añadido",
    friendsAdded: "Amigos añadidos",
    friendsMerged: "Amigos unidos",
    purposeDeleted: "Motivo eliminado",
    imported: "Encuentros importados",
  },
};

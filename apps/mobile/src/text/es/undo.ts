import type { Catalogue } from "../en";

export const undo: Catalogue["undo"] = {
  action: "Deshacer",
  done: {
    meetupDeleted: "Encuentro eliminado",
    friendDeleted: "Amigo eliminado",
    friendsAdded: "Amigos añadidos",
    friendsMerged: "Amigos unidos",
    purposeDeleted: "Motivo eliminado",
    imported: "Encuentros importados",
  },
};

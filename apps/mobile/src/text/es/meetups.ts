import type { Catalogue } from "../en";
import { titleNames } from "../title-names";
import { common, question } from "./common";
import { listOf } from "./grammar";

export const meetups: Catalogue["meetups"] = {
  add: "Añadir encuentro",
  title: "Encuentro",
  planned: "Planeado",
  passed: { question: "¿Al final se hizo?", yes: "Sí", move: "Aplazar", no: "No" },
  noPlace: "Sin lugar",
  again: "Repetir",
  offers: { memo: "Añadir una nota", photos: "Añadir fotos" },
  friendRemoved: "Amigo eliminado",
  friends: (friends) => friends.map((friend) => friend.name).join(", ") || meetups.friendRemoved,
  untitled: (purpose, names) => {
    const what = purpose ?? "Encuentro";
    if (names.length === 0) return what;
    const { named, others } = titleNames(names);
    if (others.length > 0) named.push(`${others.length} más`);
    return `${what} con ${listOf(named)}`;
  },
  deleteQuestion: (title, day) =>
    question(
      "¿Eliminar este encuentro?",
      `Se eliminará «${title}», del ${day}, con su nota y sus fotos.`,
      common.delete,
    ),
};

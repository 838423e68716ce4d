import type { Flaw } from "@meetup/backup";
import type { Catalogue } from "../en";
import { counted } from "./grammar";

function subjectOf({ kind, name }: Flaw, date: string | null): string {
  const quoted = name === "" ? "" : ` «${name}»`;
  const meetup = `encuentro${quoted}${date === null ? "" : ` del ${date}`}`;
  const isKnown = name !== "" || date !== null;
  const subjects: Record<Flaw["kind"], string> = {
    profile: "Tu perfil",
    friends: isKnown ? `La ficha de${quoted}` : "Un amigo",
    friendMerges: "Una unión de dos amigos",
    purposes: isKnown ? `El motivo${quoted}` : "Un motivo",
    meetups: isKnown ? `El ${meetup}` : "Un encuentro",
    meetupFriends: isKnown ? `Un amigo del ${meetup}` : "Un amigo de un encuentro perdido",
    photos: isKnown ? `Una foto del ${meetup}` : "Una foto de un encuentro perdido",
  };
  return subjects[kind];
}

// Verbs, which fit a subject of either gender.
const FATES: Record<Flaw["fate"], string> = {
  repaired: "se reparó",
  leftOut: "se omitió",
  missing: "falta",
  damaged: "tiene daños",
};

export const flaws: Catalogue["flaws"] = {
  counts: {
    missing: (count) =>
      counted(
        count,
        "foto falta en este dispositivo o no se puede leer, así que no está en la copia.",
        "fotos faltan en este dispositivo o no se pueden leer, así que no están en la copia.",
      ),
    damaged: (count) =>
      counted(
        count,
        "foto está dañada y se copió tal cual.",
        "fotos están dañadas y se copiaron tal cual.",
      ),
    repaired: (count) => `Hubo que reparar ${counted(count, "registro")}.`,
    leftOut: (count) =>
      counted(
        count,
        "registro no tiene arreglo y se omitió.",
        "registros no tienen arreglo y se omitieron.",
      ),
  },
  keepEarlier: "Conserva tus copias anteriores: al restaurar una, podrías recuperar lo que falta.",
  named: (flaw, date) => `${subjectOf(flaw, date)}: ${FATES[flaw.fate]}`,
};

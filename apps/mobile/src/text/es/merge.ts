import { TEXT_LIMITS } from "@meetup/model";
import type { Catalogue } from "../en";
import { countWithPlans } from "./friends";
import { figure, meetupCount, plural } from "./grammar";

function together(count: number, planned: number, shared: number): string {
  const once = plural(
    shared,
    " El que tienen en común cuenta una sola vez.",
    ` Los ${figure(shared)} que tienen en común cuentan una sola vez.`,
  );
  return `Tendrá ${countWithPlans(count, planned)}.${shared > 0 ? once : ""}`;
}

export const merge: Catalogue["merge"] = {
  action: "Unir",
  title: "Unir amigos",
  question: (name) => `¿Quién es la misma persona que ${name}?`,
  choice: (count, isArchived) =>
    isArchived ? `${meetupCount(count)} · En Archivados` : meetupCount(count),
  chooseAgain: "Elegir a otra persona",
  result: (name, kept) => `${name} se une a ${kept}, que conserva su nombre y su personaje.`,
  together,
  birthday: (kept, lost) => `Su cumpleaños seguirá siendo el ${kept}, no el ${lost}.`,
  unarchives: (kept) => `${kept} saldrá de Archivados.`,
  notesTooLong: `Juntos, los apuntes superan los ${TEXT_LIMITS.note} caracteres. Acórtalos para continuar.`,
};

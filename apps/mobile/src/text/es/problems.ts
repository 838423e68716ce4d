import { FIRST_YEAR, LAST_YEAR, PHOTO_LIMIT, TEXT_LIMITS } from "@meetup/model";
import type { Catalogue } from "../en";

const atMost = (limit: number): string => `hasta ${limit} caracteres`;

const NAME = { required: "Escribe un nombre", invalid: "El nombre no es válido" };

export const problems: Catalogue["problems"] = {
  name: { ...NAME, tooLong: `El nombre puede tener ${atMost(TEXT_LIMITS.name)}` },
  note: {
    tooLong: `Los apuntes pueden tener ${atMost(TEXT_LIMITS.note)}`,
    invalid: "Los apuntes no son válidos",
  },
  label: {
    ...NAME,
    tooLong: `El nombre puede tener ${atMost(TEXT_LIMITS.label)}`,
    duplicate: "Ese motivo ya existe",
  },
  place: {
    required: "Escribe un lugar o elige uno",
    tooLong: `El lugar puede tener ${atMost(TEXT_LIMITS.place)}`,
    invalid: "El lugar no es válido",
  },
  memo: {
    tooLong: `La nota puede tener ${atMost(TEXT_LIMITS.memo)}`,
    invalid: "La nota no es válida",
  },
  purpose: {
    required: "Elige un motivo",
    invalid: "El motivo no es válido",
  },
  date: {
    required: "Indica la fecha",
    outOfRange: `La fecha debe estar entre ${FIRST_YEAR} y ${LAST_YEAR}`,
    invalid: "La fecha no es válida",
  },
  time: {
    required: "Indica la hora",
    invalid: "La hora no es válida",
  },
  friends: { required: "Elige al menos a un amigo" },
  photos: { tooMany: `Un encuentro puede tener hasta ${PHOTO_LIMIT} fotos` },
  search: { tooLong: `La búsqueda puede tener ${atMost(TEXT_LIMITS.search)}` },
};

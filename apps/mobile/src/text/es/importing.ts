import type { ImportKind, ImportProblem } from "@meetup/import";
import { PHOTO_LIMIT, TEXT_LIMITS } from "@meetup/model";
import type { Catalogue } from "../en";
import { counted, figure, listOf, meetupCount, photoCount, plural } from "./grammar";

const entries = (count: number): string => counted(count, "entrada");
const events = (count: number): string => counted(count, "evento");
const entriesHave = (count: number): string => counted(count, "entrada tiene", "entradas tienen");
const leftOut = (count: number): string =>
  `${plural(count, "Se omite", "Se omiten")} ${entries(count)}`;

const SOURCES: Record<ImportKind, string> = {
  spreadsheet: "Hoja de cálculo",
  daylio: "Daylio",
  calendar: "Calendario",
};
const SAVE_AS_CSV =
  "En tu app de hojas de cálculo, elige Guardar como o Exportar, y luego CSV UTF-8.";

const REFUSALS: Record<Exclude<ImportProblem["cause"], "strayQuote">, string> = {
  unknown:
    "Elige una hoja de cálculo en CSV con columnas de fecha y amigos, una exportación de Daylio o el archivo .ics de un calendario.",
  media:
    "Es una imagen, un vídeo o un PDF. Puedes importar de Daylio, hojas de cálculo y calendarios.",
  empty: "No contiene ninguna entrada.",
  notUtf8: `No es texto UTF-8. ${SAVE_AS_CSV}`,
  workbook: `Es un libro, como los de Excel. ${SAVE_AS_CSV}`,
  needsUnzipping: "Es un ZIP con varios archivos. Descomprímelo y elige la tabla que quieras.",
  damaged: "Está dañado, incompleto o protegido con contraseña. Vuelve a exportarlo.",
  unreadable: "No se pudo leer. Cópialo a este dispositivo y vuelve a intentarlo.",
  tooLarge:
    "Supera los 50 MB de texto que admite una importación. Divídelo en archivos más pequeños.",
  tooManyEntries:
    "Tiene más de 100 000 entradas, contando cada repetición de un evento. Divídelo en archivos más pequeños.",
};

const DOUBTS = {
  call: "una llamada",
  errand: "un recado",
  cancelled: "cancelado",
  birthday: "un cumpleaños",
  unsure: "¿fue un encuentro?",
};
const WORDS: Record<ImportKind, string> = {
  spreadsheet: "etiquetas",
  daylio: "actividades",
  calendar: "palabras",
};

export const importing: Catalogue["importing"] = {
  title: "Importar",
  sources: "Puedes importar de Daylio, hojas de cálculo y calendarios.",
  opening:
    "Trae los encuentros que anotaste en otro sitio. Podrás revisarlos antes de que se añada nada.",
  kinds: SOURCES,
  howToGet: {
    daylio:
      "En Daylio, abre Más, luego Exportar entradas, y elige CSV. Para traer también las fotos, exporta un archivo de copia de seguridad.",
    calendar:
      "Desde un ordenador, exporta un archivo .ics. Google Calendar tiene Importar y exportar en su configuración, y el Calendario de Apple tiene Exportar en el menú Archivo.",
    spreadsheet:
      "Necesita una columna para la fecha y otra para los amigos. Guárdala como CSV UTF-8.",
  },
  choose: "Elegir un archivo",
  reading: "Leyendo el archivo…",
  writing: "Importando…",
  keepOpen: "No se añade nada hasta que esté todo.",
  refused: "Este archivo no se puede importar",
  refusal: (problem) =>
    problem.cause === "strayQuote"
      ? `La fila ${problem.row} tiene unas comillas sin cerrar. Quítalas o vuelve a guardar el archivo desde una app de hojas de cálculo.`
      : REFUSALS[problem.cause],
  chooseAnother: "Elegir otro archivo",

  source: (kind, count, years) =>
    [SOURCES[kind], (kind === "calendar" ? events : entries)(count), years.join(" a ")]
      .filter(Boolean)
      .join(" · "),
  questions: {
    spreadsheet: "¿Quién estuvo?",
    daylio: "¿Cuáles son personas?",
    calendar: "¿A quién viste?",
  },
  hints: {
    spreadsheet: "Cada fila con alguna de estas personas será un encuentro.",
    daylio: "Cada entrada con alguna de ellas será un encuentro.",
    calendar:
      "Cada evento en el que parezca que viste a alguna de estas personas será un encuentro.",
  },
  people: "Personas",
  others: { spreadsheet: "Otros", daylio: "Otras actividades", calendar: "Invitados" },
  namesInTitles: "Nombres en los títulos",
  likelyNames: "Posibles nombres",
  showAll: (count) => `Ver todo (${figure(count)})`,
  activities: "Actividades",
  all: "Todo",
  none: "Nada",
  allOf: (group) => `Todo en ${group}`,
  noneOf: (group) => `Nada en ${group}`,
  person: (name, count) => `${name}, ${entries(count)}`,
  name: "Nombre",
  addName: "Añadir nombre",
  longNames: `Un nombre puede tener ${TEXT_LIMITS.name} caracteres, así que estos se acortan.`,
  nameFor: (written) => `Nombre para ${written}`,

  whichDay: (cell) => `¿Qué día es ${cell}?`,
  dayRequired: "Elige el día, para leer todas las fechas de la misma forma",
  columns: "Columnas",
  columnsRead: (read, unread) =>
    [
      read.length > 0 && `${plural(read.length, "Se lee", "Se leen")} ${listOf(read)}.`,
      unread.length > 0 && `${plural(unread.length, "Se omite", "Se omiten")} ${listOf(unread)}.`,
    ]
      .filter(Boolean)
      .join(" "),
  column: (position) => `Columna ${position}`,
  takenAs: (heading, role) => `${heading} → ${role}`,
  unused: "Omitir",

  next: "Siguiente",
  done: "Listo",
  change: "Cambiar",
  peopleCount: (count) => counted(count, "persona"),
  purposeCount: (count) => counted(count, "motivo"),
  nobodyTicked: "Primero marca a alguien.",

  whatDone: "¿Qué hiciste?",
  whatDoneHints: {
    spreadsheet: "Elige el motivo que corresponde a cada etiqueta.",
    daylio: "La primera que tenga una entrada será su motivo.",
    calendar: "La primera que aparezca en un evento será su motivo.",
  },
  meetupCount,
  noPurpose: "No es un motivo",
  newPurpose: (label) => `Nuevo: ${label}`,
  allWords: (kind, count) => `Ver las ${figure(count)} ${WORDS[kind]}`,
  otherCount: (meetups, others, other) =>
    `${figure(others)} de ${meetupCount(meetups)} ${plural(others, "quedará", "quedarán")} como «${other}».`,

  whichEvents: "¿Cuáles fueron encuentros?",
  repeating: "Se repiten",
  once: "Una vez",
  birthdays: "Cumpleaños",
  birthdayNote: "Va a su página, y no es un encuentro",
  paces: {
    daily: "Cada día",
    weekly: "Cada semana",
    fortnightly: "Cada dos semanas",
    monthly: "Cada mes",
    yearly: "Cada año",
  },
  times: (count) => counted(count, "vez", "veces"),
  doubt: (doubt, names) => (doubt === "commonWord" ? `¿se refiere a ${names}?` : DOUBTS[doubt]),
  eventCount: events,
  allEvents: (count) => `Ver los ${events(count)}`,
  searchEvents: "Un título o un amigo",

  pairs: (count) => `${figure(count)} ya ${plural(count, "está", "están")} en tu diario`,
  pairsNote: "Mismo día y mismos amigos. Se completan con lo que les falta.",
  loosePairs: (count) => `${figure(count)} quizá ya ${plural(count, "esté", "estén")} en tu diario`,
  loosePairsNote: "Mismo día y algunos amigos en común. Marca los que sean el mismo encuentro.",
  inDiary: (meetup) => `En tu diario: ${meetup}`,
  gains: (parts) => `Se completa con ${listOf(parts)}`,
  gainsNothing: "Ya tiene todo esto",
  gainedWords: "texto en su nota",
  photoCount,
  keptApart: "Se importa como otro encuentro",
  deleted: (count) => `${figure(count)} se ${plural(count, "eliminó", "eliminaron")} de tu diario`,
  deletedNote: "Marca los que quieras recuperar.",
  apartCount: (count) =>
    `${figure(count)} se ${plural(count, "importa", "importan")} por separado.`,
  tickCount: (count) => `${counted(count, "marcado")}.`,
  seeEach: "Ver uno a uno",

  preview: "Lo que se añadirá",
  nothing: "Nada nuevo.",
  totals: (meetups, friends, purposes, photos) => {
    const parts = [
      meetupCount(meetups),
      photos > 0 && photoCount(photos),
      friends > 0 && counted(friends, "amigo nuevo", "amigos nuevos"),
      purposes > 0 && counted(purposes, "motivo nuevo", "motivos nuevos"),
    ];
    return `${listOf(parts.filter((part) => part !== false))}.`;
  },
  updated: (count) =>
    `Se ${plural(count, "actualiza", "actualizan")} ${meetupCount(count)} de tu diario.`,
  birthdaysAdded: (count) => `Se ${plural(count, "añade", "añaden")} ${figure(count)} cumpleaños.`,
  alreadyFriends: (names) =>
    names.length > 3
      ? `${figure(names.length)} de tus amigos ya están aquí.`
      : `${listOf(names)} ya ${plural(names.length, "está", "están")} aquí.`,
  remarks: {
    nobody: (n) => `${leftOut(n)} sin ninguna persona`,
    alreadyHere: (n) => `${entries(n)} ya ${plural(n, "está", "están")} en tu diario`,
    extended: (n) =>
      `${entries(n)} ya se ${plural(n, "importó, y recibe", "importaron, y reciben")} más personas, fotos o detalles`,
    noDate: (n) => `${leftOut(n)} sin una fecha legible`,
    noYear: (n) => `${leftOut(n)} con una fecha sin año`,
    birthday: (n) =>
      `${entries(n)} ${plural(n, "es un cumpleaños, no un encuentro", "son cumpleaños, no encuentros")}`,
    revised: (n) => `${leftOut(n)} con una versión más reciente en el archivo`,
    extraCells: (n) => `${leftOut(n)} con más celdas que columnas`,
    cancelled: (n) => `${leftOut(n)} ${plural(n, "cancelada", "canceladas")}`,
    declined: (n) => `${leftOut(n)} que rechazaste`,
    notYetBegun: (n) =>
      `${leftOut(n)} que solo se ${plural(n, "repite", "repiten")} después de hoy`,
    unreadable: (n) => `${leftOut(n)} ${plural(n, "ilegible", "ilegibles")}`,
    unreadTime: (n) => `${entriesHave(n)} una hora ilegible, así que se usan las 6 de la tarde`,
    unreadRule: (n) =>
      `${entriesHave(n)} una repetición que no se puede seguir, así que solo se usa el primer día`,
    longPlace: (n) => `${entriesHave(n)} un lugar largo, que se acorta y queda completo en la nota`,
    longMemo: (n) => `${entriesHave(n)} una nota que se acorta a ${TEXT_LIMITS.memo} caracteres`,
    longLabel: (n) =>
      `${entriesHave(n)} un motivo de más de ${TEXT_LIMITS.label} caracteres, que pasa a la nota`,
    manyPhotos: (n) => `${entriesHave(n)} más de ${PHOTO_LIMIT} fotos, y las demás se omiten`,
    missingPhoto: (n) => `${entriesHave(n)} una foto que no está en el archivo`,
  },
  row: (number) => `Fila ${number}`,
  start: (count) => `Importar ${meetupCount(count)}`,
  update: (count) => `Actualizar ${meetupCount(count)}`,
  startAndUpdate: (added, updated) => `Importar ${figure(added)} y actualizar ${figure(updated)}`,
  addBirthdays: (count) => `Añadir ${figure(count)} cumpleaños`,
  nothingToImport: "No hay nada que añadir. Revisa lo que está sin marcar o se omite.",
};

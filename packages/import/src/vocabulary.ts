// The words that files are recognised by. Every language's apply at once, whatever the app's own
// language is, so a file written in one imports in any other. Case and accents don't matter.

export const COLUMN_ROLES = ["date", "time", "friends", "place", "purpose", "memo"] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** Each value is a list with commas. */
export interface Vocabulary {
  /** Likeliest first. They must include the headings that the language writes in `meetups.csv`. */
  headings: Record<ColumnRole, string>;
  /** A heading that has one of these is none of the above, as with "Time spent". */
  misleading: string;
  /** The heading of a row's title, unless no other column has the friends. */
  title: string;
  /** Outlook's headings for guests, whom only semicolons separate. */
  guests: string;
  /** The heading of a column that says whether a row lasts all day, and its ways to say so. */
  allDay: string;
  yes: string;
  /** From January. A month is also known by its first three letters or more. */
  months: string;
  /** A weekday is also known by its first letters. */
  weekdays: string;
  beforeNoon: string;
  afterNoon: string;
  /** These reach across 12 o'clock. Alone, `noon` and `midnight` are times too. */
  noon: string;
  daytime: string;
  midnight: string;
  night: string;
  /** Words beside a time that don't say which half of the day it is in. */
  aroundTime: string;
}

const english: Vocabulary = {
  headings: {
    date: "date, when, datetime, timestamp, start date, day",
    time: "time, start time, hour, start",
    friends:
      "friends, friend, who, with, with whom, met with, who I met, people, person, attendees, guests, participants, company, names, name",
    place: "place, where, location, venue, address, places, spot",
    purpose:
      "purpose, activity, category, categories, occasion, type, kind, why, reason, what, label, tag",
    memo: "memo, notes, note, comments, comment, description, details, remarks, title, subject, text, what we talked about",
  },
  misleading: "spent, duration, end, paid, number of, last name",
  title: "name",
  guests: "required attendees, optional attendees",
  allDay: "all day, all day event",
  yes: "true, yes, 1",
  months:
    "January, February, March, April, May, June, July, August, September, October, November, December",
  weekdays: "monday, tuesday, wednesday, thursday, friday, saturday, sunday",
  beforeNoon: "am, a, morning",
  afterNoon: "pm, p, afternoon, evening",
  noon: "noon, midday",
  daytime: "lunchtime",
  midnight: "midnight",
  night: "night, tonight",
  aroundTime: "at, from, about, around, approx, ca, ish, sharp, start, o, clock, h, hr, hrs",
};

const korean: Vocabulary = {
  headings: {
    date: "날짜, 일자, 일시, 언제",
    time: "시간, 시각",
    friends: "친구, 누구, 누구와, 만난 사람, 사람, 참석자, 이름",
    place: "장소, 어디, 어디서, 위치",
    purpose: "목적, 활동, 종류, 분류",
    memo: "메모, 내용, 비고, 노트, 제목",
  },
  misleading: "소요, 종료, 끝난",
  title: "이름",
  guests: "필수 참석자, 선택 참석자",
  allDay: "종일, 하루 종일, 종일 행사",
  yes: "참, 예",
  months: "",
  weekdays: "월요일, 화요일, 수요일, 목요일, 금요일, 토요일, 일요일",
  beforeNoon: "오전, 아침, 새벽",
  afterNoon: "오후, 저녁",
  noon: "정오",
  daytime: "낮, 점심",
  midnight: "자정",
  night: "밤",
  aroundTime: "시, 분, 초, 약, 쯤, 경, 분쯤, 분경, 분에, 분부터",
};

const spanish: Vocabulary = {
  headings: {
    date: "fecha, cuándo, día",
    time: "hora",
    friends: "amigos, amigas, amigo, amiga, amistades, quién, con quién, con, personas, nombre",
    place: "lugar, dónde, sitio, ubicación",
    purpose: "motivo, propósito, actividad, categoría, tipo, plan",
    memo: "nota, notas, comentarios, comentario, descripción, título",
  },
  misleading: "duración, fin, pagó, número de",
  title: "nombre",
  guests: "asistentes requeridos, asistentes necesarios, asistentes opcionales",
  allDay: "todo el día",
  yes: "verdadero, sí",
  months:
    "enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre, diciembre",
  weekdays: "lunes, martes, miércoles, jueves, viernes, sábado, domingo",
  beforeNoon: "mañana, madrugada",
  afterNoon: "tarde",
  noon: "mediodía, mediodia",
  daytime: "día",
  midnight: "medianoche",
  night: "noche",
  aroundTime: "a, la, las, desde, sobre, hacia, horas, hs",
};

const VOCABULARIES = [english, korean, spanish];

/** One list for each language. */
export function wordLists(pick: (vocabulary: Vocabulary) => string): string[][] {
  return VOCABULARIES.map((vocabulary) => pick(vocabulary).split(", ").filter(Boolean));
}

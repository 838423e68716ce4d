export { calendarOf, daylioJson, eventOf, type DaylioDay } from "./files.ts";

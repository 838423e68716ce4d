// One line for each folder. A language is evaluated only when it is read from here.

export { en } from "./en";
export { es } from "./es";
export { ko } from "./ko";

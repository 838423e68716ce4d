import type { Catalogue } from "../en";
import { question } from "./common";

export const erase: Catalogue["erase"] = {
  title: "Tus datos",
  action: "Eliminar todos los datos",
  hint: "Tu diario solo se guarda en este dispositivo.",
  first: question(
    "¿Eliminar todos los datos?",
    "Todos los encuentros, amigos, notas y fotos se eliminarán de este dispositivo.",
    "Continuar",
  ),
  second: question(
    "¿Seguro?",
    "No se puede deshacer. Solo podrás recuperar tu diario con una copia que hayas hecho antes.",
    "Eliminar todo",
  ),
  working: {
    title: "Eliminando todos los datos",
    message: "Deja la app abierta hasta que termine.",
  },
};

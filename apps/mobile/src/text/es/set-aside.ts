import type { Catalogue } from "../en";
import { common, question } from "./common";

export const setAside: Catalogue["setAside"] = {
  export: "Exportar el diario apartado",
  hint: "El archivo dañado de antes de la reparación, para que lo revise un experto.",
  exported:
    "El ZIP contiene el archivo dañado tal como estaba y las fotos que se quedaron sin encuentro. No es una copia de seguridad.",
  delete: "Eliminar el diario apartado",
  deleteQuestion: question(
    "¿Eliminar el diario apartado?",
    "Se eliminará para siempre, con las fotos que se quedaron sin encuentro. El diario que usas ahora no cambia.",
    common.delete,
  ),
};

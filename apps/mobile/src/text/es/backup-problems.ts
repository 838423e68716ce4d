import type { BackupProblem } from "@meetup/backup";

const CHOOSE_BACKUP = "Elige el archivo que se creó con «Hacer una copia».";

export function causeOf(problem: BackupProblem): string {
  switch (problem.cause) {
    case "unreadable":
      return "No se pudo leer el archivo. Cópialo a este dispositivo y vuelve a intentarlo.";
    case "notZip":
      return `No es un archivo ZIP. ${CHOOSE_BACKUP}`;
    case "cutShort":
      return "El archivo está incompleto o tiene el final dañado. Cópialo o descárgalo de nuevo.";
    case "locked":
      return "Este ZIP tiene contraseña. Descomprímelo y vuelve a comprimirlo sin ella.";
    case "notDiary":
      return `Este ZIP no es una copia del diario. ${CHOOSE_BACKUP}`;
    case "noCopy":
      return "Esta carpeta no tiene ninguna copia completa. Elige la que se llama Friend Meetup Log cuando termine de sincronizarse.";
    case "unreadableFolder":
      return "No se pudo leer la carpeta. Comprueba que la tarjeta esté puesta o copia la carpeta a este dispositivo.";
    case "severalDiaries":
      return "Este ZIP contiene varias copias. Descomprímelo y comprime solo una.";
    case "notJson":
      return "Su diary.json no es un JSON válido en UTF-8. Prueba con una copia sin editar.";
    case "newer":
      return "Esta copia se hizo con una versión más reciente de la app. Actualízala y vuelve a intentarlo.";
    case "damaged":
      return `La copia está dañada: ${problem.entry} no supera la verificación. Prueba con otra.`;
    case "unsupportedMethod":
      return `${problem.entry} tiene una compresión poco habitual. Vuelve a comprimirlo con los ajustes normales.`;
    case "entryTooLarge":
      return `${problem.entry} es demasiado grande: el límite es de ${problem.limit / 1_000_000} MB.`;
    case "archiveTooLarge":
      return "Este ZIP es demasiado grande: descomprimido ocupa mucho más que un diario.";
    case "missingSection":
      return `Su diary.json no tiene una sección «${problem.section}» válida.`;
  }
}

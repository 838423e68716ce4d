import type { Catalogue } from "../en";

export const notices: Catalogue["notices"] = {
  saveFailed: "No se pudo guardar, vuelve a intentarlo",
  readFailed: "No se pudo leer el diario, vuelve a intentarlo",
  draftFailed: "No se pudo conservar un borrador. Guarda antes de cerrar la app.",
  farTooLong: "Ese texto es demasiado largo, así que no se añadió.",
  meetupAdded: "El nuevo encuentro ya está en tu diario",
  meetupGone: "Este encuentro se eliminó.",
  nothingToChange: "No había nada que cambiar.",
  archived: "Ahora está en Archivados, al final de Amigos.",
  erased: "Se eliminaron todos los datos",
  deleteFailed: "No se pudo eliminar, vuelve a intentarlo",
  exported: "Archivos guardados",
  exportFailed: "No se pudieron exportar los archivos",
  backedUp: "Copia guardada",
  backedUpInPart: "Copia guardada, pero parte del diario falta o está dañada. Revisa Ajustes.",
  backupFailed: "No se pudo hacer la copia",
  noRoomForCopy: "No hay espacio suficiente para la copia. Libera un poco o elige otra carpeta.",
  folderNameless:
    "Esta carpeta cambia los nombres de los archivos, como hacen las de la nube. Elige una del dispositivo o de su tarjeta.",
  folderUnwritable: "La aplicación no pudo escribir en esta carpeta. Elige otra.",
  restored: "Diario restaurado",
  restoreFailed: "No se pudo restaurar",
  noRoomForPicture: "No hay espacio para la imagen. Libera un poco o elige otra ubicación.",
  jobRunning: "Espera a que termine la copia o la restauración.",
  fileUnreadable: "No se pudo abrir ese archivo",
  photosUnread: "Algunas fotos no se pudieron abrir, y sus encuentros se importaron sin ellas.",
};

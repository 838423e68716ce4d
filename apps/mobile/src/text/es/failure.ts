import type { Catalogue } from "../en";

export const failure: Catalogue["failure"] = {
  unreadable: {
    title: "No se pudo abrir tu diario",
    message:
      "No se ha cambiado ni eliminado nada. Si reintentar no ayuda, comprueba que el dispositivo tenga espacio libre y reinícialo.",
  },
  damaged: {
    title: "Tu diario está dañado",
    message:
      "Parte de su archivo no se puede leer. Al repararlo, todo lo demás pasa con tus fotos a un diario en buen estado, y el archivo dañado se conserva.",
  },
  full: {
    title: "Este dispositivo no tiene espacio",
    message: "El diario necesita un poco para abrirse. Libera espacio y vuelve a intentarlo.",
  },
  download: {
    title: "La app no terminó de descargarse",
    message: "Tu diario está a salvo. Revisa la conexión y vuelve a intentarlo.",
  },
  newer: {
    title: "Este diario necesita una app más reciente",
    message:
      "Se escribió con una versión posterior de Friend Meetup Log. Actualiza la app para abrirlo. No se ha cambiado ni eliminado nada.",
  },
  busy: {
    title: "Tu diario está abierto en otra pestaña",
    message: "Cierra la otra pestaña y vuelve a intentarlo.",
  },
  repairStopsJob:
    "Hay una copia, restauración o importación en curso. Al reparar se cancelará, así que tendrás que repetirla después.",
  dismiss: "Cerrar",
  showDetails: "Ver detalles",
  hideDetails: "Ocultar detalles",
  recent: "Problemas recientes",
  detailsHint:
    "Selecciona y copia esto para informar de un error. No contiene nada que hayas escrito, y la app no lo envía a ninguna parte.",
  crash: {
    title: "Algo salió mal",
    message: "Todo lo que guardaste sigue en tu diario.",
  },
};

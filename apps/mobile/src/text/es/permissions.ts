import type { Catalogue } from "../en";

export const permissions: Catalogue["permissions"] = {
  title: "Permisos",
  notifications: "Notificaciones",
  photos: "Fotos",
  status: { granted: "Con permiso", denied: "Sin permiso", undetermined: "Aún sin permiso" },
  allow: "Permitir",
  inBrowser: "En un navegador, cámbialos en los ajustes del sitio, junto a la dirección.",
};

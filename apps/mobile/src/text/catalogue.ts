import { createContext, use } from "react";
import { en } from "./en";

/** Every word that a user sees. English gives the shape, so a language that lacks one fails to compile. */
export type Catalogue = typeof en;

/** Modules are evaluated at their first use, so a language that is not returned costs nothing. */
export const loadCatalogue = (): Catalogue => en;

export const TextContext = createContext<Catalogue | null>(null);

export const useText = (): Catalogue => use(TextContext) ?? en;

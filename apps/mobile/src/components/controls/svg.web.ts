// A browser has these elements itself, and the library's wrapper around each costs more than it.
export const Svg = "svg";
export const Path = "path";
export const SvgText = "text";

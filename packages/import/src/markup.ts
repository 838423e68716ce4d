// The tags that notes really hold. Any other "<" is the writer's own text.

export const BLOCKS = "p|div|li|ul|ol|tr|table|blockquote|pre|hr|h[1-6]";
export const HIDDEN = "script|style|head|title";
export const INLINE =
  "br|a|b|i|u|s|em|strong|strike|del|ins|mark|small|big|sub|sup|code|span|font|img|wbr|td|th|thead|tbody|center|html|body|meta|link|html-blob|o:p";
/** What follows a tag's name. With no "=" there, it is a title such as <A Quiet Place>. */
export const TAG_END = "(?:\\s[^<>=]*=[^<>]*|\\s*/?)>";
export const TAG_START = `/?(?:${BLOCKS}|${HIDDEN}|${INLINE})${TAG_END}|!--|!doctype`;

export const MARKUP = new RegExp(`<(?:${TAG_START})|&#?\\w+;`, "i");

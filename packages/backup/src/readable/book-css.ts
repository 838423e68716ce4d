/** The app's paper and ink, with the reader's own fonts. */
export const BOOK_CSS = `
:root { color-scheme: light dark; --page: #fbf7f0; --text: #1f1b17; --soft: #6b645b; --line: #ded3c2; --accent: #1b62d1 }
@media screen and (prefers-color-scheme: dark) {
  :root { --page: #1c1916; --text: #f3ede4; --soft: #aba195; --line: #453d35; --accent: #8db8ff }
}
body { max-width: 42rem; margin: 0 auto; padding: 0 1.25rem 4rem; background: var(--page); color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2, h3, h4, blockquote, time b { font-family: Lora, "Iowan Old Style", Georgia, serif; font-weight: 600 }
html:lang(ko) { word-break: keep-all }
h1, h2, h3, h4, p, blockquote, ul { margin: 0; padding: 0 }
h1, h4, blockquote, li, span { unicode-bidi: plaintext }
small, time, header p { color: var(--soft) }
svg { width: 1.75rem; height: 1.75rem; flex: none; overflow: visible }
header { padding-top: 4rem; text-align: center }
header > svg { width: 6rem; height: 6rem }
h1 { font-size: 2.25rem; line-height: 1.2; margin: .5rem 0 }
nav { display: flex; flex-wrap: wrap; justify-content: center; gap: .5rem; margin: 2rem 0 }
nav a { padding: .6rem 1rem; border: 1px solid var(--line); border-radius: 2rem; color: var(--accent); text-decoration: none }
header ul { display: flex; flex-wrap: wrap; justify-content: center; gap: 1rem .5rem; margin-top: 2rem; list-style: none }
li { width: 6.5rem; min-width: min-content; font-size: .875rem; line-height: 1.3; break-inside: avoid }
li > svg { display: block; width: 3rem; height: 3rem; margin: 0 auto .25rem }
li em { display: flex; justify-content: center; white-space: nowrap; color: var(--soft); font-size: .75rem; font-style: normal }
em svg { width: .875rem; height: .875rem; margin-right: .1875rem }
li:has(small) { order: 1; width: 12.5rem }
li small { display: block; white-space: pre-wrap }
section { margin-top: 4rem; break-before: page }
h2 { font-size: 3rem; line-height: 1.1 }
h3 { margin-top: 2rem; padding-bottom: .5rem; font-size: 1.375rem; break-after: avoid }
article { position: relative; min-height: 3rem; padding: .875rem 0 .875rem 3.75rem; border-top: 1px solid var(--line); break-inside: avoid }
time { position: absolute; left: 0; width: 2.75rem; font-size: .8125rem; line-height: 1.85; text-align: center; white-space: nowrap }
time b { display: block; color: var(--text); font-size: 1.5rem; line-height: 1.1 }
h4 { font-size: 1.125rem }
article p { display: flex; flex-wrap: wrap; gap: .25rem .875rem; margin-top: .375rem; font-size: .9375rem }
article span { display: flex; align-items: center; gap: .375rem }
blockquote { margin-top: .5rem; font-weight: 400; white-space: pre-wrap }
figure { display: flex; flex-wrap: wrap; gap: .5rem; margin: .75rem 0 0 }
img { display: block; width: auto; max-width: 100%; height: 12rem; object-fit: contain; border-radius: .5rem; background: #fff }
@page { margin: 18mm }
@media print {
  :root { font-size: 10.5pt; color-scheme: light }
  body { max-width: none; padding: 0; background: none }
  nav { display: none }
  img { height: 10rem }
  section { margin-top: 0 }
}
`;

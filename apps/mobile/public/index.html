<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- The page can reach only its own server. SQLite's WebAssembly and Fast Refresh need eval. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self' blob: data:; script-src 'self' 'unsafe-eval'; worker-src 'self' blob:; style-src 'self' 'unsafe-inline'; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F4EDE1" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#26221E" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="./manifest.json" />
    <link rel="apple-touch-icon" href="./icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #fbf7f0;
        -webkit-tap-highlight-color: transparent;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1c1916;
        }
      }
      #root {
        display: flex;
      }
      /* The app replaces this at its first render, so it shows only when a download stalls. */
      #downloading {
        max-width: 320px;
        margin: auto;
        padding: 16px;
        font: 16px/24px system-ui;
        text-align: center;
        animation: wait 4s;
      }
      @keyframes wait {
        from,
        to {
          visibility: hidden;
        }
      }
      /* Korean breaks between words, not between syllables. */
      html:lang(ko) {
        word-break: keep-all;
      }
      /* A covered screen, and a tab behind another, keep their layout and cost nothing meanwhile. */
      @supports (content-visibility: hidden) {
        [aria-hidden="true"][style*="display: none"],
        [style*="z-index: -1"] > [aria-hidden="true"] {
          display: flex !important;
          content-visibility: hidden;
          /* A prepared screen comes after the one in front. */
          z-index: -1;
        }
      }
      /* The Day sheet hangs below its frame, which a focus could otherwise scroll. */
      [role="dialog"] > div {
        overflow: clip;
      }
      /* A long name beside a face or an icon doesn't squeeze it. */
      svg {
        flex-shrink: 0;
      }
      /* Each line of a memo takes its own direction, as it does on a phone. */
      [dir="auto"],
      textarea {
        unicode-bidi: plaintext;
      }
      /* A memo grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* Room under the caret for a field's counter and error. */
      :focus-within {
        scroll-padding-bottom: 80px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: 2px solid light-dark(#1b62d1, #8db8ff);
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <!-- An export words these two, in scripts/site/translate-page.ts. -->
    <noscript></noscript>
    <div id="root">
      <p id="downloading"></p>
    </div>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      /* Downloaded only where the system has no interface font that the theme names. */
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-latin-ext.woff2);
        unicode-range: U+100-24F, U+20A0-20BF;
      }
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-cyrillic.woff2);
        unicode-range: U+400-45F, U+490-491;
      }
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url(/fonts/inter-latin.woff2);
        unicode-range: U+0-FF, U+131, U+152-153, U+2BC, U+2000-206F, U+20AC;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The screen's colour, so that the page is never white while the app loads. */
      html {
        background: #112044;
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Clickweir needs JavaScript. O Clickweir precisa de JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

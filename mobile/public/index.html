<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2F6B52" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#24473A" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The theme's canvas, so the page does not flash white before the app draws. */
      html {
        background: #f7f8f1;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #151c18;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      /* Screens scroll by themselves. */
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Sunpatch needs JavaScript. Turn it on, then reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>

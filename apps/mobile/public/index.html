<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash screen, until the app has loaded and replaces it. */
      #opening {
        flex: 1;
        display: grid;
        place-content: center;
        gap: 8px;
        background: #0f2a3f;
        color: #fff;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      #opening strong {
        color: #d5da28;
        font-size: 28px;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <div id="opening" role="status">
        <strong>Race Story</strong>
        Opening…
        <noscript>Turn on JavaScript to use the app.</noscript>
      </div>
    </div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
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
      #loading {
        margin: auto;
        font: 14px system-ui;
      }
    </style>
  </head>
  <body>
    <noscript>The preview needs JavaScript.</noscript>
    <div id="root"><p id="loading">Loading</p></div>
    <script>
      // Fonts, and the browser's first layout, time zone and storage calls, overlap the download.
      document.fonts.forEach((font) => font.load());
      void [document.body.offsetHeight, new Intl.DateTimeFormat().format(), localStorage.length];
    </script>
  </body>
</html>

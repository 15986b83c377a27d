<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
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
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Left on, the browser shifts a list by a row after a drop. */
      #root * {
        overflow-anchor: none;
      }
      /* A covered screen keeps its size, as on a phone. At zero, a list loses its scroll. */
      #root [aria-hidden='true'][style*='display: none'],
      #root [aria-hidden='true'][style*='z-index: -1'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

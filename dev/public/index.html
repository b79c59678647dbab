<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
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

      /* A sideways swipe on the board is not the browser's Back. */
      html,
      body {
        overscroll-behavior: none;
      }

      /* A card that drags only after a hold still scrolls with a swipe, as on a phone. */
      [style*='touch-action: none']:has(> button) {
        touch-action: manipulation !important;
      }

      /* A phone's multi-line fields grow with their text. */
      textarea {
        field-sizing: content;
      }

      /* A phone scrolls a focused field clear, so that its error shows below it. */
      input,
      textarea {
        scroll-margin-bottom: 96px;
      }

      /* A covered screen keeps its size, as on a phone. With none, its list would draw every row. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }

      /* On a desktop, show the app at a phone's width. A touch device uses its whole screen. */
      @media (pointer: fine) and (min-width: 500px) {
        html {
          background: #57505a;
        }
        body {
          width: 420px;
          margin: 0 auto !important;
          /* Sheets are fixed to the viewport unless an ancestor has a transform. */
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ohmward</title>
    <link rel="icon" href="data:," />
    <style>
      /* FONT_FACES */
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* The browser stack hides a covered screen with display: none. FlashList then measures a
         height of 0 and mounts every row, which a phone never does. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #preview-tools {
        position: fixed;
        top: 16px;
        left: 16px;
        display: none;
        font: 14px sans-serif;
      }
      @media (min-width: 1000px) {
        #preview-tools {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <aside id="preview-tools">
      <button id="load-demo-data" type="button">
        Replace data with a demo year
      </button>
    </aside>
    <script src="BUNDLE_PATH"></script>
  </body>
</html>

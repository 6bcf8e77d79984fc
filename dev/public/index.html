<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html {
        overflow: hidden;
        background: #e7edf1;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #05080a;
          color-scheme: dark;
        }
      }

      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }

      /* The width equals SIDE_PANEL_MIN_WINDOW_WIDTH in Preview.tsx. */
      @media (min-width: 860px) {
        /* The body is the phone's screen. Its transform confines modals, which are position: fixed. */
        html body {
          width: 390px;
          height: min(844px, 100vh - 48px);
          margin: max(24px, 50vh - 422px) 0 0 max(32px, 50vw - 595px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px #2b3640;
          transform: translateZ(0);
        }
        body > div:not(#root) > div {
          overflow: hidden;
          border-radius: 28px;
          clip-path: inset(0 round 28px);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

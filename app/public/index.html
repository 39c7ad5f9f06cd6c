<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8f4ec;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121918;
        }
      }
      #root {
        display: flex;
      }
      /* The clock icon would leave no room for AM and PM. */
      input[type='time']::-webkit-calendar-picker-indicator {
        display: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta name="theme-color" content="#f8f4ec" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121918" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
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
      /* For ui/elements.web.tsx and ui/Touchable.web.tsx. A component's own style outweighs these. */
      @layer {
        .box,
        .words {
          position: relative;
          box-sizing: border-box;
          margin: 0;
          padding: 0;
          border: 0 solid;
          background-color: transparent;
          list-style: none;
        }
        .box {
          display: flex;
          flex-direction: column;
          flex-shrink: 0;
          align-content: flex-start;
          align-items: stretch;
          min-width: 0;
          min-height: 0;
          z-index: 0;
        }
        .words {
          display: inline;
          font-weight: normal;
          text-align: start;
          white-space: pre-wrap;
          overflow-wrap: break-word;
        }
        .inner {
          text-align: inherit;
          white-space: inherit;
        }
        .one-line,
        .some-lines {
          max-width: 100%;
          overflow: clip;
          text-overflow: ellipsis;
        }
        .one-line {
          overflow: hidden;
          white-space: nowrap;
        }
        .some-lines {
          display: -webkit-box;
          -webkit-box-orient: vertical;
        }
        .touchable {
          color: inherit;
          text-decoration: none;
          cursor: pointer;
          touch-action: manipulation;
        }
      }
      .touchable:active {
        opacity: 0.6;
      }
      .touchable[aria-disabled='true'] {
        opacity: 0.45;
        cursor: default;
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

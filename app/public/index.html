<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Bunkside</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        /* React Navigation sets a height in pixels, which goes stale once the crash screen replaces it. */
        height: 100% !important;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f8f9fa;
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: linear-gradient(135deg, #22812c, #11693f);
      }
      #root:empty::after {
        content: 'Bunkside';
        margin: auto;
        color: white;
        font:
          700 28px system-ui,
          sans-serif;
      }
      /* Scrolls the keyboard's focus clear of the floating tab bar. A tapped row stays where it is. */
      :focus-visible {
        scroll-margin-bottom: 96px;
      }
      /* Drawn inside and over the control, where neither a photo nor a clipping parent hides it. */
      button:focus-visible {
        outline: none;
      }
      button:focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        z-index: 1;
        border: 2px solid CanvasText;
        border-radius: inherit;
        box-shadow: inset 0 0 0 1px Canvas;
        pointer-events: none;
      }
      @media (prefers-color-scheme: dark) {
        body,
        #root:empty {
          background: #111613;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Bunkside needs JavaScript. Please turn it on in your browser’s settings.</noscript>
    <div id="root"></div>
  </body>
</html>

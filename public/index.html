<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#6f3de0" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid CanvasText !important;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: 2px solid var(--brand) !important;
      }
      main:focus-visible {
        outline: none !important;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 16px;
        background: #6f3de0;
        color: #ffffff;
        font:
          bold 24px system-ui,
          sans-serif;
      }
      #announcements {
        position: absolute;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 0s !important;
          transition: none !important;
        }
        [data-paper-ripple] {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" aria-hidden="true">
      <img src="/icon-192.png" alt="" width="128" height="128" />Maths Toolkit
    </div>
    <div id="announcements" aria-live="polite"></div>
  </body>
</html>

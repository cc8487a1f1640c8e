<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps a screen's footer above a phone's keyboard. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <!-- A browser's translator would send decrypted contracts to its maker. -->
    <meta name="google" content="notranslate" />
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
      #root:empty::after {
        content: 'Giáp Lai';
        margin: auto;
        font:
          700 28px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript
      >Giáp Lai cần JavaScript để mã hóa hợp đồng trên thiết bị của bạn.
      <span lang="en"
        >Giáp Lai needs JavaScript to encrypt contracts on your device.</span
      ></noscript
    >
    <div id="root"></div>
  </body>
</html>

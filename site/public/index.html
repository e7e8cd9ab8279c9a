<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    {{ head }}
    <script src="/prepare-intl.js" async></script>
    <link rel="preload" href="/fonts/Poppins-SemiBold.woff2" as="font" crossorigin />
    <link rel="preload" href="/fonts/Feather.woff2" as="font" crossorigin />
    <style>
      @font-face {
        font-family: Poppins-Regular;
        src: url(/fonts/Poppins-Regular.woff2) format('woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Poppins-Medium;
        src: url(/fonts/Poppins-Medium.woff2) format('woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Poppins-SemiBold;
        src: url(/fonts/Poppins-SemiBold.woff2) format('woff2');
        font-display: swap;
      }
      @font-face {
        font-family: Poppins-Bold;
        src: url(/fonts/Poppins-Bold.woff2) format('woff2');
        font-display: swap;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #faf6ef;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    {# The API renders this file as a Jinja template: see server/calendula/site/shell.py. #}
    <div id="root">{{ placeholder }}</div>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
<link rel="preload" href="/fonts/Poppins-Regular.woff2" as="font" type="font/woff2" crossorigin />
<link rel="preload" href="/fonts/Poppins-Medium.woff2" as="font" type="font/woff2" crossorigin />
<link rel="preload" href="/fonts/Poppins-SemiBold.woff2" as="font" type="font/woff2" crossorigin />
<style>
@font-face { font-family: Poppins-Regular; src: url(/fonts/Poppins-Regular.woff2) format('woff2'); font-display: swap; }
@font-face { font-family: Poppins-Medium; src: url(/fonts/Poppins-Medium.woff2) format('woff2'); font-display: swap; }
@font-face { font-family: Poppins-SemiBold; src: url(/fonts/Poppins-SemiBold.woff2) format('woff2'); font-display: swap; }
@font-face { font-family: Poppins-Bold; src: url(/fonts/Poppins-Bold.woff2) format('woff2'); font-display: swap; }
html, body, #root { height: 100%; }
body { overflow: hidden; background: #faf6ef; }
#root { display: flex; }
</style>
  </head>
  <body>
    <noscript>Turn on JavaScript to book an appointment.</noscript>
    <div id="root"></div>
  </body>
</html>

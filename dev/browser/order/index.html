<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <title>Layerworth</title>
    <link rel="icon" href="/icon.svg" />
  </head>
  <body>
    <main aria-live="polite"></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Longlist</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/preview.css" />
  </head>
  <body>
    <main id="app"></main>
    <aside id="dev-menu" aria-label="Dev menu"></aside>
    <script type="module" src="./index.browser.tsx"></script>
  </body>
</html>

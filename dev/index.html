<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Lesson Notes</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/app.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <div id="root">Waiting for the preview to close in other tabs…</div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

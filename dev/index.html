<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Brim preview</title>
    <link rel="icon" href="./preview/brim_icon.svg" />
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./preview/main.js"></script>
  </body>
</html>

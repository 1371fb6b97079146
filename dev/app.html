<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Brim</title>
  </head>
  <body>
    <script type="module" src="./index.js"></script>
  </body>
</html>

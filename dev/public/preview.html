<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Lensuara preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><p class="loading" lang="en">Metro is bundling…</p></div>
    <aside id="panel" lang="en"></aside>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>

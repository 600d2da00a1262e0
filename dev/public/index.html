<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Expo appends the phone's entry point, which no browser can run. -->
    <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
    <meta http-equiv="refresh" content="0; url=/preview.html" />
    <title>Lensuara preview</title>
  </head>
  <body></body>
</html>

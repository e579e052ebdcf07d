<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame/frame.css" />
    <title>Demijohn preview</title>
  </head>
  <body>
    <main class="phone">
      <iframe title="Demijohn"></iframe>
      <div class="island"></div>
      <div class="home-indicator"></div>
    </main>
    <aside id="controls"></aside>
    <script type="module" src="./frame/main.tsx"></script>
  </body>
</html>

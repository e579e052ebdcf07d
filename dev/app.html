<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Demijohn</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #1a191b;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        -webkit-font-smoothing: antialiased;
      }
      /* A phone keeps a covered screen laid out. With display: none, its list would measure every row as 0 high and mount them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>

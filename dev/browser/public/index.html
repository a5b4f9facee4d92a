<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Outpaw</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #8884;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: hidden;
      }
      /* Inter is close to the phones' system fonts. Icons set their font inline. */
      #root * {
        font-family: Inter, system-ui, sans-serif;
        scrollbar-width: none;
      }
      #root input,
      #root textarea {
        outline: none;
      }
      /* react-native-web ignores `thumbColor` while a switch is on. */
      #root div:has(+ input[role='switch']) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

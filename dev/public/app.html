<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stillscope</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      * {
        scrollbar-width: none;
        text-rendering: geometricPrecision;
      }
      body {
        margin: 0;
        background: #000;
        user-select: none;
      }
      input {
        outline: none;
      }
      #root {
        position: fixed;
        inset: 0;
        display: flex;
        flex-direction: column;
        overflow: clip;
      }
      #status {
        margin: auto;
        padding: 24px;
        color: #a3a3aa;
        font:
          15px/1.5 -apple-system,
          sans-serif;
        overflow-wrap: anywhere;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="status">Building the app…</p></div>
    <script type="module">
      import {loadBundle} from './loadBundle.js';

      window.bundlePromise = loadBundle('dev/index');
      window.bundlePromise.catch(error => {
        document.getElementById('status').textContent = error.message;
      });
    </script>
  </body>
</html>

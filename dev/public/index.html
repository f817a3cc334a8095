<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Stillscope preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="fonts.css" />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 56px;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 24px;
        background: #3a3a3e;
        color: #f5f5f6;
        font:
          15px/1.5 -apple-system,
          sans-serif;
      }
      iframe {
        border: 10px solid #000;
        border-radius: 54px;
        background: #0e0e0f;
      }
      aside {
        width: 320px;
      }
    </style>
  </head>
  <body>
    <iframe title="Stillscope" src="app.html" width="390" height="844"></iframe>
    <aside>
      <h1>Stillscope preview</h1>
      <p>
        These are the phone app's screens, drawn in your browser. The first
        build takes a minute or two. Reload the page after you change a file.
      </p>
      <p>
        Phones find objects and text with Vision (iOS) and ML Kit (Android).
        This page uses CenterNet and Tesseract, which know less and are wrong
        more often. Photos stay in this browser.
      </p>
      <p>Escape is Android's back button. Share and Save download the files.</p>
    </aside>
  </body>
</html>

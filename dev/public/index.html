<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <!-- When its connection drops, the Firestore SDK loads an image from google.com. This keeps development local. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' blob: data: http://*:9400 http://127.0.0.1:*" />
    <title>Mendward</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="What is due, when to start it, and the time to do it." />
    <title>Foredue</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #181727;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Foredue needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

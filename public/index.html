<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!--
      The user chooses the server, so connect-src cannot name it. A mail frame inherits this policy and adds its own,
      so inline styles and the hosts of allowed images must pass both. The tab of a PDF attachment inherits it too.
    -->
    <meta
      http-equiv="Content-Security-Policy"
      content="
        default-src 'none';
        script-src 'self' 'wasm-unsafe-eval';
        worker-src 'self';
        manifest-src 'self';
        connect-src 'self' https: wss:;
        style-src 'self' 'unsafe-inline';
        img-src 'self' data: blob: https: http:;
        object-src blob:;
        frame-src blob:;
        base-uri 'none';
        form-action 'none'
      "
    />
    <!-- Keeps the app's address from the hosts of remote images and links. -->
    <meta name="referrer" content="no-referrer" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F5F9FF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#071427" media="(prefers-color-scheme: dark)" />
    <title>Kithmail</title>
    <script src="/color-scheme.js"></script>
    <script src="/database-launcher.js"></script>
    <link rel="stylesheet" href="/page.css" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/icon-maskable-512.png" />
  </head>
  <body>
    <noscript>Kithmail needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>

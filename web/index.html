<!doctype html>
<html lang="en">
    <head>
        <meta charset="UTF-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="color-scheme" content="light dark" />
        <link rel="icon" type="image/svg+xml" href="/src/theme/mark.svg" />
    </head>
    <body>
        <div id="root"></div>
        <noscript>The Waypost back office needs JavaScript.</noscript>
        <script type="module" src="/src/main.tsx"></script>
    </body>
</html>

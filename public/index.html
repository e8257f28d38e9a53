<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #e6dacb;
      }
      #root {
        display: flex;
      }
      #splash {
        margin: auto;
        padding: 24px;
        text-align: center;
        font:
          600 22px system-ui,
          sans-serif;
        color: #86705c;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #19120d;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Decluttering Tracker needs JavaScript.</noscript>
    <div id="root"><p id="splash">Decluttering Tracker</p></div>
    <script>
      // The app's own words are in its bundle, so they are not there when that fails to download.
      addEventListener(
        'error',
        () => {
          const splash = document.getElementById('splash');
          if (splash)
            splash.textContent = 'The app did not download. Check your connection, then reload.';
        },
        true,
      );

      // The browser loads its locale and time zone data on first use. That is done here, while it
      // is otherwise only waiting for the app's bundle.
      setTimeout(() => {
        new Intl.NumberFormat().format(new Date().getDate());
        new Intl.PluralRules('en').select(1);
        new Intl.Locale('en').getWeekInfo?.();
      });
    </script>
  </body>
</html>

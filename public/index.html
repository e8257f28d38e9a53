<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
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
      [data-dims]:enabled:active {
        opacity: 0.65;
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

      // Safari ignores `interactive-widget`: its keyboard covers the page, which it may also slide up.
      // The body is fitted to what is left, and its transform takes dialogs along.
      function fitAboveKeyboard({ type }) {
        const { height, pageTop, scale } = visualViewport;
        const covered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
        document.body.style.height = covered ? `${height}px` : '';
        document.body.style.transform = covered ? `translateY(${pageTop}px)` : '';
        if (type === 'resize' && scale < 1.01 && document.activeElement?.matches('input, textarea'))
          document.activeElement.scrollIntoView({ block: 'nearest' });
      }
      visualViewport.addEventListener('resize', fitAboveKeyboard);
      visualViewport.addEventListener('scroll', fitAboveKeyboard);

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

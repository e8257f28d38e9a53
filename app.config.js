const { existsSync, readdirSync } = require('node:fs');

// This adds what has to be worked out. All else is in app.json.

/** `BASE_PATH=/declutter` builds the web app for a folder of a site. */
const baseUrl = `/${process.env.BASE_PATH ?? ''}/`.replace(/\/+/g, '/').slice(0, -1);

const promptsOf = (language) => `./src/i18n/${language}/permissions.json`;
const languages = readdirSync(`${__dirname}/src/i18n`).filter((name) =>
  existsSync(`${__dirname}/${promptsOf(name)}`),
);

module.exports = ({ config }) => ({
  ...config,
  experiments: { ...config.experiments, baseUrl },
  locales: Object.fromEntries(languages.map((language) => [language, promptsOf(language)])),
  plugins: [...config.plugins, ['expo-localization', { supportedLocales: languages }]],
});

const appConfig = require('../tailwind.config');
const { FONTS } = require('../theme/fonts.ts');

// The panel is HTML, so it needs the app's fonts as classes.
module.exports = {
  presets: [appConfig],
  content: [...appConfig.content.files, './dev/**/*.tsx'],
  theme: { extend: { fontFamily: { display: FONTS.serif, body: FONTS.medium } } },
};

const {light: lightColors} = require('./src/constants/colors.json');

// `ThemeScope` sets one CSS variable for each token.
const colors = Object.fromEntries(
  Object.keys(lightColors).map(name => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

module.exports = {
  content: {relative: true, files: ['./src/**/*.{js,jsx}']},
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      borderRadius: {card: '20px', hero: '28px'},
      maxWidth: {content: '640px'},
      // On Android a family name is the file name in `android/app/src/main/assets/fonts`.
      fontFamily: {
        'reddit-regular': ['RedditSans-Regular'],
        'reddit-medium': ['RedditSans-Medium'],
        'reddit-semibold': ['RedditSans-SemiBold'],
        'reddit-bold': ['RedditSans-Bold'],
      },
    },
  },
};

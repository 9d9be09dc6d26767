// The values of these variables are in src/theme/palette.ts.
const COLOR_TOKENS = [
  ...['background', 'card', 'muted', 'border', 'foreground', 'secondary', 'scrim'],
  ...['rail', 'rail-text', 'primary', 'primary-text', 'primary-tint', 'on-primary'],
  ...['success', 'warning', 'danger', 'info'].flatMap(tone => [tone, `${tone}-tint`]),
];

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}', './dev/device/**/*.tsx'],
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(COLOR_TOKENS.map(token => [token, `var(--${token})`])),
      borderRadius: {card: '20px', button: '14px', field: '12px', badge: '8px'},
    },
  },
};

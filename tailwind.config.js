const path = require('node:path');

const palettes = require('./src/constants/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
      ),
      borderRadius: {
        tile: '12px',
        field: '16px',
        button: '18px',
        card: '20px',
        hero: '24px',
        panel: '32px',
      },
    },
  },
};

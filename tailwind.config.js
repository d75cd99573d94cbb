const { spacing } = require('tailwindcss/defaultTheme')

const colors = require('./constants/colors.json')

// Spacing in pixels, so that a browser's text size scales only text, as a phone's does.
const inPixels = (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size)

module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: Object.fromEntries(
      Object.entries(spacing).map(([name, size]) => [name, inPixels(size)])
    ),
    extend: {
      keyframes: { appear: { from: { opacity: 0 } } },
      animation: { appear: 'appear 200ms ease-out' }
    }
  }
}

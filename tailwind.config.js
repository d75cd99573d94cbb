const { borderRadius, spacing } = require('tailwindcss/defaultTheme')

const colors = require('./constants/colors.json')

// So that a browser's text size scales only text, as a phone's does.
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size
    ])
  )

module.exports = {
  content: ['./app/**/*.{ts,tsx}', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    spacing: inPixels(spacing),
    borderRadius: inPixels(borderRadius),
    extend: {
      keyframes: { appear: { from: { opacity: 0 } } },
      animation: { appear: 'appear 200ms ease-out' }
    }
  }
}

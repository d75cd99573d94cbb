import Ionicons from '@expo/vector-icons/Ionicons'

import type * as Phone from './Glyph'

// The library's own component draws every icon empty, waits for the font, and draws them all again.
document.fonts.add(
  new FontFace('ionicons', `url("${Ionicons.font.ionicons}")`, { display: 'block' })
)

export const Glyph: typeof Phone.Glyph = ({ name, size, color }) => (
  <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
    {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
  </span>
)

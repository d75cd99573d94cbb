import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'

import type * as Phone from './Glyph'

// The library's own component draws every icon empty, waits for the font, and draws them all again.
document.fonts.add(new FontFace('ionicons', `url("${font}")`, { display: 'block' }))

export const Glyph: typeof Phone.Glyph = ({ name, size, color }) => (
  <span aria-hidden className="glyph" style={{ fontSize: size, color }}>
    {String.fromCodePoint(glyphs[name])}
  </span>
)

@tailwind base;
@tailwind components;
@tailwind utilities;

/* The stack hides a covered screen with display: none, which would make its list forget its place,
   and a covered tab is only put behind, where the keyboard would still reach it.
   content-visibility would be quicker, but with it Chromium can leave an uncovered screen blank. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  visibility: hidden;
}

/* Tailwind's reset outranks placeholderTextColor, with a grey too pale to read. */
input::placeholder,
textarea::placeholder {
  color: theme('colors.muted');
}

/* Its box keeps the space while the font loads. */
.glyph {
  display: block;
  flex: none;
  width: 1em;
  height: 1em;
  font-family: ionicons;
  line-height: 1;
  user-select: none;
}

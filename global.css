@tailwind base;
@tailwind components;
@tailwind utilities;

/* The stack hides a covered screen with display: none, which would make its list forget its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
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

@tailwind base;
@tailwind components;
@tailwind utilities;

/* The stack hides a covered screen with display: none, which would make its list forget its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

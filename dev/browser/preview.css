body {
  background-color: #0a0d12;
  color-scheme: dark;
}

/*
 * On a phone a covered screen keeps its layout. In a browser React Navigation sets `display: none`,
 * which makes FlashList measure every row as 0 by 0.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* The browser has no on-screen keyboard, so the toolbar stays off-screen, where Tab would reach it. */
[data-testid='keyboard.toolbar'] {
  display: none !important;
}

/* The app draws its own focus border. */
input:not([type='datetime-local']),
textarea {
  outline: none;
}

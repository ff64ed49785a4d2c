@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('../../assets/fonts/Inter-Regular.woff2');
}
@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('../../assets/fonts/Inter-SemiBold.woff2');
}
@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('../../assets/fonts/Inter-Bold.woff2');
}

/* The page colour and tint of palette.ts, needed before any script runs. */
:root {
  color-scheme: light dark;
  --page: #f2f2f6;
  --tint: #0060c9;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #000000;
    --tint: #5aabff;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: var(--page);
  overflow: hidden;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}
#root {
  display: flex;
  flex-direction: column;
}
svg {
  flex-shrink: 0;
}

:focus-visible {
  outline: 2px solid var(--tint);
  outline-offset: -2px;
}
/* A field draws its focus ring around its label too. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}
input::-webkit-search-cancel-button {
  display: none;
}

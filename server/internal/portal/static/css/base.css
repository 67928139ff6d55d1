@font-face {
  font-family: 'Source Serif 4';
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/source-serif-4-latin-400-normal.woff2');
}

@font-face {
  font-family: 'Source Serif 4';
  font-style: italic;
  font-weight: 400;
  font-display: swap;
  src: url('../fonts/source-serif-4-latin-400-italic.woff2');
}

@font-face {
  font-family: 'Source Serif 4';
  font-weight: 600;
  font-display: swap;
  src: url('../fonts/source-serif-4-latin-600-normal.woff2');
}

/* The colours are those of the app's constants/colors.ts. */
:root {
  color-scheme: light dark;
  --background: #f7f0e1;
  --surface: #f0e6d2;
  --input-background: #e8dcc3;
  --separator: #ddd0b7;
  --header-background: #3a2217;
  --header-text: #fff8ea;
  --header-text-secondary: #dccbb0;
  --header-accent: #e0b15a;
  --text: #261c15;
  --text-secondary: #69594a;
  --primary: #6b2f1a;
  --on-primary: #fff8ea;
  --accent: #c9962e;
  --accent-text: #7a5510;
  --danger: #a3302a;
  --success: #2c6240;
  --cedar-light: #f2e5c8;
  --cedar-dark: #dfcaa0;
  --cedar-text: #4f4135;

  --serif: 'Source Serif 4', Georgia, serif;
  --sans: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Inter, sans-serif;
  --radius-input: 12px;
  --radius-button: 14px;
  --radius-card: 16px;
  --radius-pill: 999px;
  --touch-target: 44px;
  --page-margin: clamp(16px, 4vw, 48px);
  --card-padding: clamp(14px, 2vw, 24px);
  --shadow-floating: 0 4px 18px rgb(23 17 13 / 22%);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background: #17110d;
    --surface: #241b15;
    --input-background: #31261e;
    --separator: #3d3027;
    --header-background: #24160f;
    --text: #f3e9d6;
    --text-secondary: #b5a48f;
    --primary: #e0b15a;
    --on-primary: #261c15;
    --accent-text: #e0b15a;
    --danger: #f08a80;
    --success: #86c79a;
  }
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 var(--sans);
  overflow-wrap: break-word;
}

h1,
h2,
h3 {
  font-family: var(--serif);
  font-weight: 600;
  line-height: 1.2;
}

h1 {
  font-size: clamp(1.625rem, 1.3rem + 1.2vw, 2.375rem);
  text-wrap: balance;
}

h2 {
  font-size: 1.3125rem;
}

h3 {
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

ul {
  padding: 0;
  list-style: none;
}

.label {
  color: var(--accent-text);
  font: 600 0.75rem/1.4 var(--sans);
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.secondary,
.caption {
  color: var(--text-secondary);
}

.caption {
  font-size: 0.8125rem;
}

.prose {
  font: 1.0625rem/1.55 var(--serif);
}

.user-text {
  white-space: pre-wrap;
}

.score {
  flex: none;
  color: var(--primary);
  font: 600 1.75rem/1 var(--serif);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

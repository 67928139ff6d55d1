body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.container {
  width: 100%;
  max-width: 1344px;
  margin-inline: auto;
  padding-inline: var(--page-margin);
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: clamp(12px, 1.6vw, 20px);
  padding-block: clamp(16px, 2.4vw, 32px);
}

.skip-link {
  position: absolute;
  top: 8px;
  left: 8px;
  z-index: 3;
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.site-header {
  background: var(--header-background);
}

.site-header :focus-visible {
  outline-color: var(--accent);
}

.site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  min-height: 68px;
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--header-text);
  font: 600 1.75rem var(--serif);
  text-decoration: none;
}

.wordmark img {
  width: var(--touch-target);
  height: var(--touch-target);
}

.tabs {
  display: flex;
  gap: 4px;
}

.tabs a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: var(--touch-target);
  padding-inline: 16px;
  border-radius: var(--radius-pill);
  color: var(--header-text-secondary);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.tabs a:is(:hover, :active, [aria-current]) {
  background: color-mix(in srgb, currentcolor 12%, transparent);
}

.tabs a[aria-current] {
  color: var(--header-accent);
}

.site-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-bottom: 12px;
}

.site-footer a {
  flex: none;
  color: inherit;
  line-height: var(--touch-target);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 16px;
}

.narrow-page {
  width: 100%;
  max-width: 560px;
  margin: 2vw auto 0;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

/* As in the app, the tabs float at the bottom of a narrow screen. */
@media screen and (width < 760px) {
  body:has(.tabs, .editor-actions) {
    padding-bottom: 76px;
  }

  .site-header .container {
    justify-content: center;
    min-height: 56px;
  }

  .tabs {
    position: fixed;
    inset: auto 16px 12px;
    z-index: 2;
    gap: 0;
    padding: 5px;
    border: 1px solid var(--separator);
    border-radius: var(--radius-pill);
    background: var(--background);
    box-shadow: var(--shadow-floating);
  }

  .tabs a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding: 6px;
    color: var(--text-secondary);
    font-size: 11px;
  }

  .tabs a[aria-current] {
    color: var(--primary);
  }
}

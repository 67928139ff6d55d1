main {
  justify-content: center;
}

main > * {
  width: 100%;
  max-width: 1080px;
  margin-inline: auto;
}

.welcome {
  display: grid;
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
}

.welcome-panel {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: clamp(32px, 5vw, 64px);
  text-align: center;
  text-wrap: balance;
}

.welcome-panel .cigar {
  width: min(85%, 400px);
}

.welcome-tagline {
  margin-top: 36px;
  font: italic 1.75rem/1.3 var(--serif);
}

.welcome-body {
  justify-content: center;
  padding: clamp(20px, 4vw, 56px);
}

.welcome-body p {
  text-wrap: balance;
}

.welcome-body h1 {
  margin-bottom: -8px;
  font-size: clamp(1.625rem, 3vw, 2rem);
}

.welcome-body .button-plain {
  margin-block: -8px;
}

.welcome-footnote {
  padding-top: 16px;
  border-top: 1px solid var(--separator);
  text-align: center;
}

@media (width < 760px) {
  main {
    justify-content: start;
  }

  .welcome-panel p {
    display: none;
  }
}

@media (width >= 760px) {
  .welcome {
    grid-template-columns: 6fr 5fr;
    min-height: 600px;
  }
}

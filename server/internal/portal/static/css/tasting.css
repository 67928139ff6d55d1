.tasting-actions {
  display: flex;
  align-items: center;
  gap: 8px;
}

.tasting,
.tasting-main,
.tasting-side {
  display: flex;
  flex-direction: column;
  gap: clamp(12px, 1.6vw, 20px);
}

.hero {
  position: relative;
}

.hero .picture {
  aspect-ratio: 2;
}

.hero .picture:has(img) {
  aspect-ratio: 4 / 3;
}

.hero .chip {
  position: absolute;
  right: 12px;
  bottom: 12px;
}

.hero .caption {
  margin-top: 8px;
}

.tasting-heading {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  gap: 16px;
}

.tasting-heading h1 {
  margin-block: 2px 4px;
}

.tasting-heading .secondary {
  font-size: clamp(0.875rem, 2vw, 1rem);
}

.score-ring {
  width: clamp(72px, 8vw, 108px);
}

.score-ring circle {
  fill: none;
  stroke: var(--input-background);
  stroke-width: 6;
}

.score-ring .score-arc {
  transform: rotate(-90deg);
  transform-origin: center;
  stroke: var(--accent);
  stroke-linecap: round;
}

.score-ring text {
  font: 600 34px var(--serif);
  fill: var(--primary);
  text-anchor: middle;
}

.description {
  padding-left: 16px;
  border-left: 3px solid var(--accent);
  font: italic clamp(1.0625rem, 1.5vw, 1.25rem) / 1.55 var(--serif);
}

.chart-card {
  gap: 10px;
}

.chart-card .button {
  align-self: start;
}

.chart {
  width: 100%;
  fill: var(--primary);
}

.chart line {
  stroke: var(--primary);
  stroke-width: 2;
}

.chart text {
  font-size: 14px;
  font-weight: 600;
  dominant-baseline: central;
  fill: var(--on-primary);
  text-anchor: middle;
}

.chart-axis {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  font-size: clamp(11px, 3vw, 13px);
  text-align: center;
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8rem, 1fr));
  gap: 20px 12px;
}

.phase-notes {
  padding-bottom: 4px;
}

.phase-note {
  padding-block: 16px;
}

.phase-note + .phase-note {
  border-top: 1px solid var(--separator);
}

.phase-note header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 16px;
}

.phase-note > * + * {
  margin-top: 8px;
}

.phase-note .score {
  font-size: 1.375rem;
}

@media screen and (width < 560px) {
  .tasting-actions .button {
    gap: 0;
    padding-inline: 14px;
  }

  /* Only the icon shows; screen readers still read the label. */
  .tasting-actions .button span {
    position: absolute;
    width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }
}

/* One column, in the app's order: picture, heading, description, chart, facts, notes. */
@media screen and (width < 900px) {
  .tasting-main,
  .tasting-side {
    display: contents;
  }

  .hero {
    order: -1;
  }

  .phase-notes {
    order: 1;
  }
}

@media screen and (width >= 900px) {
  .tasting {
    display: grid;
    grid-template-columns: 5fr 7fr;
    align-items: start;
    gap: 40px;
  }

  .tasting-side {
    position: sticky;
    top: 24px;
    order: -1;
  }
}

@media print {
  /* Blocks, because a grid can be moved whole to the second page. */
  .tasting,
  .tasting-main {
    position: relative;
    display: block;
  }

  .tasting-main > * {
    margin: 0 64mm 10px 0;
  }

  .tasting-side {
    position: absolute;
    inset: 0 0 auto auto;
    width: 56mm;
  }

  .tasting-actions,
  .hero .chip {
    display: none;
  }

  .chart-card,
  .phase-note header {
    break-inside: avoid;
  }

  .phase-note header {
    break-after: avoid;
  }

  .phase-note {
    padding-block: 5px;
  }

  .facts {
    grid-template-columns: 1fr;
    gap: 10px;
  }
}

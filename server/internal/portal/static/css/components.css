.card {
  padding: var(--card-padding);
  border-radius: var(--radius-card);
  background: var(--surface);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.icon-tile .icon {
  display: block;
  box-sizing: content-box;
  width: 32px;
  height: 32px;
  padding: 20px;
  border-radius: 50%;
  background: var(--input-background);
  color: var(--primary);
  overflow: visible;
}

.favourite-mark .icon {
  width: 14px;
  height: 14px;
  color: var(--primary);
  vertical-align: -2px;
  fill: currentcolor;
}

.button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--touch-target);
  border: 0;
  background: var(--input-background);
  font: 600 1rem/1.2 var(--sans);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

:is(.button, .chip):hover {
  box-shadow: inset 0 0 0 100px color-mix(in srgb, currentcolor 10%, transparent);
}

:is(a, .button, .chip):active {
  opacity: 0.75;
}

.button {
  min-height: 48px;
  padding: 8px 20px;
  border-radius: var(--radius-button);
  color: var(--primary);
}

.button-primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button-danger {
  background: var(--danger);
  color: var(--on-primary);
}

.button-plain {
  background: none;
}

.button-row {
  display: flex;
  flex-wrap: wrap-reverse;
  gap: 8px;
}

.button-row .button {
  flex: 1 1 14em;
}

.text-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: var(--touch-target);
  margin-right: auto;
  font-weight: 600;
  text-decoration: none;
}

.text-link:hover {
  text-decoration: underline;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.chip {
  position: relative;
  gap: 4px;
  min-height: var(--touch-target);
  padding-inline: clamp(11px, 2vw, 16px);
  border-radius: var(--radius-pill);
  color: var(--text);
  font-size: 0.875rem;
}

.chip .icon {
  width: 16px;
  height: 16px;
}

.chip:is([aria-current], :has(:checked)) {
  background: var(--primary);
  color: var(--on-primary);
  forced-color-adjust: none;
}

.tag {
  flex: none;
  padding: 4px 12px;
  border-radius: var(--radius-pill);
  background: var(--input-background);
  font-size: 0.8125rem;
  font-weight: 600;
}

.notice {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  padding: 14px 16px;
  border-radius: var(--radius-card);
  background: color-mix(in srgb, var(--notice-color) 11%, var(--background));
}

.notice > .icon {
  margin-top: 1px;
  color: var(--notice-color);
}

.notice-success {
  --notice-color: var(--success);
}

.notice-error {
  --notice-color: var(--danger);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 16px;
  max-width: 460px;
  margin: auto;
  padding-block: 24px 8vh;
  text-align: center;
  text-wrap: balance;
}

.empty-state :is(h1, h2) {
  font-size: 1.625rem;
}

.empty-state .picture {
  width: 280px;
  aspect-ratio: 2;
}

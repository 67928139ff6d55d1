/* Keeps a focused field and its message clear of the bar with the Save button. */
html {
  scroll-padding-block: 130px;
}

.editor {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.editor-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
}

.editor-header .label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.editor-actions {
  display: flex;
  flex: none;
  gap: 8px;
}

.editor-actions .button-primary {
  flex: auto;
  min-width: 9rem;
}

.editor-credentials {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 15rem), 1fr));
  gap: 12px;
  max-width: 44rem;
}

.editor-credentials > :not(.field) {
  grid-column: 1 / -1;
  margin-block: -6px;
}

.editor-credentials input {
  background: var(--background);
}

.editor-columns {
  display: grid;
  align-items: start;
  gap: 16px 20px;
}

.field-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 12px;
}

.field-wide {
  grid-column: 1 / -1;
}

#overall {
  min-height: 11rem;
}

.swatches {
  position: relative;
  display: flex;
  justify-content: space-between;
  width: 100%;
}

.swatch {
  flex: 0 1 48px;
  aspect-ratio: 1;
  padding: 2px;
  border: 2px solid transparent;
  border-radius: 50%;
  background: var(--wrapper) content-box;
  cursor: pointer;
  forced-color-adjust: none;
}

.swatch::before {
  display: block;
  height: 100%;
  border-radius: 50%;
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--text) 25%, transparent);
  content: '';
}

.swatch[data-colour=''] {
  background: linear-gradient(-45deg, transparent 48%, var(--text-secondary) 50%, transparent 52%)
    content-box;
}

.swatch:has(:checked) {
  border-color: var(--primary);
}

/* The name of the selected colour sits opposite the field's label. */
.swatch span {
  position: absolute;
  right: 0;
  bottom: calc(100% + 6px);
  font-size: 0.875rem;
  opacity: 0;
  pointer-events: none;
}

.swatch :checked + span {
  opacity: 1;
}

.score-scale {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 4px;
  width: 100%;
}

.score-scale .chip {
  min-width: 0;
  padding: 0;
  border-radius: var(--radius-input);
  font: 600 1.125rem var(--serif);
}

.flavour-picker,
.flavour-family {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  width: 100%;
}

.flavour-picker summary {
  color: var(--primary);
}

.flavour-picker summary::-webkit-details-marker {
  display: none;
}

.flavour-picker [open] .icon {
  rotate: 45deg;
}

.flavour-family .label {
  width: 100%;
  margin-top: 6px;
}

details:not([open]) ~ .flavour-family {
  display: contents;
}

details:not([open]) ~ .flavour-family > :not(:has(:checked, :focus)) {
  display: none;
}

@media (width < 480px) {
  .field-medium {
    grid-column: 1 / -1;
  }
}

@media (width < 760px) {
  .tabs {
    display: none;
  }

  .editor-actions {
    position: fixed;
    inset: auto 0 0;
    z-index: 2;
    padding: 10px var(--page-margin);
    border-top: 1px solid var(--separator);
    background: var(--background);
  }
}

@media (width >= 760px) {
  .editor-header {
    position: sticky;
    top: 0;
    z-index: 2;
    margin-top: -12px;
    padding-block: 12px;
    background: var(--background);
  }

  .score-scale {
    grid-template-columns: repeat(12, 1fr);
  }

  .flavour-family {
    padding-left: 6rem;
  }

  .flavour-family .label {
    width: calc(6rem - 6px);
    margin: 0 0 0 -6rem;
  }
}

@media (width >= 1100px) {
  .editor-columns {
    grid-template-columns: 27rem 1fr;
  }
}

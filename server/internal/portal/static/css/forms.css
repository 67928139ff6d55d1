.field {
  display: flex;
  flex-direction: column;
  align-items: start;
  gap: 6px;
}

.field-label {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

input:where(:not([type='radio'], [type='checkbox'])),
select,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 14px;
  border: 0;
  border-radius: var(--radius-input);
  background: var(--input-background);
  color: var(--text);
  font: inherit;
}

:is(input, select, textarea):focus-visible {
  outline-offset: -2px;
}

/* The transparent border keeps the browser's arrow away from the edge. */
select {
  padding-inline: 10px 0;
  border-right: 10px solid transparent;
  text-overflow: ellipsis;
}

textarea {
  min-height: 5.25rem;
  font: 1.0625rem/1.55 var(--serif);
  resize: vertical;
  field-sizing: content;
}

input[readonly],
::placeholder {
  color: var(--text-secondary);
}

[aria-invalid='true'] {
  outline: 2px solid var(--danger);
  outline-offset: -2px;
}

label:has(.visually-hidden:focus-visible) {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.field-status {
  display: grid;
  gap: 6px;
  width: 100%;
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.field + .field-error {
  margin-top: -10px;
}

.field-conflict {
  padding: 8px 12px;
  border-left: 3px solid var(--accent);
  background: color-mix(in srgb, var(--accent) 14%, transparent);
}

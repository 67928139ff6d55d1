/* Makes the browser's defaults behave like a phone's. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

svg text {
  font-family: -apple-system, 'Segoe UI', Roboto, sans-serif;
}

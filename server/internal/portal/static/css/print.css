@page {
  margin: 16mm;
}

:root {
  color-scheme: light;
  --background: #fff;
  --surface: #fff;
  font-size: 10.5pt;
  print-color-adjust: exact;
}

body,
main {
  display: block;
}

.container {
  padding-inline: 0;
}

main {
  padding-bottom: 0;
}

.page-header {
  margin-bottom: 12px;
}

.site-header {
  border-bottom: 1px solid var(--separator);
  background: none;
}

.site-header .container {
  min-height: 0;
  padding-bottom: 6px;
}

.wordmark {
  color: var(--primary);
  font-size: 1.25rem;
}

.card {
  border: 1px solid var(--separator);
  box-decoration-break: clone;
}

.entry {
  break-inside: avoid;
}

.wordmark img,
.tabs,
.toolbar,
.pagination,
.button,
.notice-success,
.site-footer {
  display: none;
}

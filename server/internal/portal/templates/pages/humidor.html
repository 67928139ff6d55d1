{{define "title"}}{{t "humidor.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/lists.css"}}">{{end}}

{{define "content"}}
  <header class="page-header">
    <h1>{{t "humidor.title"}}</h1>
    {{if .Items}}
      <p class="secondary">{{t "humidor.cigarCount" "count" .TotalQuantity "formattedCount" (formatNumber .TotalQuantity)}}</p>
    {{end}}
  </header>
  {{if .Items}}
    {{template "list-items" .}}
  {{else}}
    <section class="empty-state">
      <span class="icon-tile">{{template "icon" "humidor"}}</span>
      <h2>{{t "humidor.emptyTitle"}}</h2>
      <p class="secondary">{{t "humidor.emptyMessage"}}</p>
      <a class="button button-primary" href="/portal/humidor">{{t "layout.reload"}}</a>
    </section>
  {{end}}
{{end}}

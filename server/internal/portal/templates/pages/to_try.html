{{define "title"}}{{t "toTry.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/lists.css"}}">{{end}}

{{define "content"}}
  <header class="page-header"><h1>{{t "toTry.title"}}</h1></header>
  {{if .Items}}
    {{template "list-items" .}}
  {{else}}
    <section class="empty-state">
      <span class="icon-tile">{{template "icon" "bookmark"}}</span>
      <h2>{{t "toTry.emptyTitle"}}</h2>
      <p class="secondary">{{t "toTry.emptyMessage"}}</p>
      <a class="button button-primary" href="/portal/to-try">{{t "layout.reload"}}</a>
    </section>
  {{end}}
{{end}}

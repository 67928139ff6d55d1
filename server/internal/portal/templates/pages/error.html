{{define "title"}}
  {{- if eq .MessageKey "errors.notFound"}}{{t "errorPage.notFoundTitle"}}
  {{- else if eq .MessageKey "errors.invalidResetLink"}}{{t "errorPage.invalidResetLinkTitle"}}
  {{- else if eq .MessageKey "errors.resetUnavailable"}}{{t "errorPage.resetUnavailableTitle"}}
  {{- else}}{{t "errorPage.title"}}
  {{- end -}}
{{end}}

{{define "content"}}
  <section class="empty-state">
    <span class="icon-tile">{{if eq .Status 404}}{{template "icon" "search"}}{{else}}{{template "icon" "alert"}}{{end}}</span>
    <h1>{{template "title" .}}</h1>
    <p class="secondary">{{t .MessageKey}}</p>
    {{if eq .MessageKey "errors.invalidResetLink"}}
      <a class="button button-primary" href="/portal/forgot-password">{{t "errorPage.requestNewLink"}}</a>
    {{else if eq .MessageKey "errors.resetUnavailable"}}
      <a class="button button-primary" href="/portal/login">{{t "signIn.back"}}</a>
    {{else}}
      <a class="button button-primary" href="/portal/tastings">{{t "errorPage.openJournal"}}</a>
    {{end}}
  </section>
{{end}}

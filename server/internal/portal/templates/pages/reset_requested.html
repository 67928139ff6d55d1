{{define "title"}}{{t "resetRequested.title"}}{{end}}

{{define "head"}}{{template "welcome-head"}}{{end}}

{{define "content"}}
  <div class="welcome">
    {{template "welcome-panel"}}
    <div class="welcome-body stack">
      <span class="icon-tile">{{template "icon" "mail"}}</span>
      <h1>{{t "resetRequested.title"}}</h1>
      <p class="secondary">{{t "resetRequested.message" "email" .}}</p>
      <a class="button button-primary" href="/portal/login">{{t "signIn.back"}}</a>
      <a class="button button-plain" href="/portal/forgot-password">{{t "resetRequested.changeAddress"}}</a>
    </div>
  </div>
{{end}}

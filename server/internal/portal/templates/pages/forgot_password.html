{{define "title"}}{{t "forgotPassword.title"}}{{end}}

{{define "head"}}{{template "welcome-head"}}{{end}}

{{define "content"}}
  <div class="welcome">
    {{template "welcome-panel"}}
    <form class="welcome-body stack" method="post" action="/portal/forgot-password">
      <h1>{{t "forgotPassword.title"}}</h1>
      <p class="secondary">{{t "forgotPassword.message"}}</p>
      {{template "email-field" .}}
      {{template "credential-error" .ErrorKey}}
      <button class="button button-primary">{{t "forgotPassword.action"}}</button>
      <a class="button button-plain" href="/portal/login">{{t "signIn.back"}}</a>
    </form>
  </div>
{{end}}

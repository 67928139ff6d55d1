{{define "title"}}{{t "resetPassword.title"}}{{end}}

{{define "head"}}{{template "welcome-head"}}{{end}}

{{define "content"}}
  <div class="welcome">
    {{template "welcome-panel"}}
    <form class="welcome-body stack" method="post" action="/portal/reset-password">
      <h1>{{t "resetPassword.title"}}</h1>
      <p class="secondary">{{t "resetPassword.message"}}</p>
      <input type="hidden" name="token" value="{{.Token}}">
      <label class="field">
        <span class="field-label">{{t "credentials.email"}}</span>
        <input value="{{.Email}}" autocomplete="username" readonly>
      </label>
      <label class="field">
        <span class="field-label">{{t "resetPassword.field"}}</span>
        <input name="password" type="password" autocomplete="new-password" required autofocus
          placeholder="{{t "resetPassword.placeholder"}}"
          {{if .ErrorKey}}aria-invalid="true" aria-describedby="credential-error"{{end}}>
      </label>
      {{template "credential-error" .ErrorKey}}
      <button class="button button-primary">{{t "resetPassword.action"}}</button>
    </form>
  </div>
{{end}}

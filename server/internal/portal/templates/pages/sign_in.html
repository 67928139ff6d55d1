{{define "title"}}{{t "signIn.action"}}{{end}}

{{define "head"}}{{template "welcome-head"}}{{end}}

{{define "content"}}
  <div class="welcome">
    {{template "welcome-panel"}}
    <form class="welcome-body stack" method="post" action="/portal/login">
      <h1>{{t "signIn.title"}}</h1>
      <p class="secondary">
        {{if eq .NextPath "/portal/account/delete"}}{{t "signIn.toDeleteAccount"}}{{else}}{{t "signIn.message"}}{{end}}
      </p>
      <input type="hidden" name="next" value="{{.NextPath}}">
      {{template "email-field" .Credentials}}
      {{template "password-field" .Credentials}}
      <button class="button button-primary">{{t "signIn.action"}}</button>
      <a class="button button-plain" href="/portal/forgot-password">{{t "forgotPassword.link"}}</a>
      <p class="caption welcome-footnote">{{t "signIn.noAccount"}}</p>
    </form>
  </div>
{{end}}

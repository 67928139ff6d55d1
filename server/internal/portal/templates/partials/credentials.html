{{/* Takes a message key, or "". A page has at most one, which its credential fields refer to. */}}
{{define "credential-error"}}
  {{with .}}<p id="credential-error" class="field-error" role="alert">{{t .}}</p>{{end}}
{{end}}

{{define "email-field"}}
  <label class="field">
    <span class="field-label">{{t "credentials.email"}}</span>
    <input name="email" value="{{.Email}}" inputmode="email" autocomplete="username" autocapitalize="none"
      spellcheck="false" required {{if not .Email}}autofocus{{end}}
      {{if .ErrorKey}}aria-describedby="credential-error"{{end}}>
  </label>
{{end}}

{{define "password-field"}}
  <label class="field">
    <span class="field-label">{{t "credentials.password"}}</span>
    <input name="password" type="password" autocomplete="current-password" required
      {{if .ErrorKey}}aria-invalid="true" aria-describedby="credential-error" autofocus{{end}}>
  </label>
  {{template "credential-error" .ErrorKey}}
{{end}}

{{define "welcome-head"}}<link rel="stylesheet" href="{{getStaticPath "css/welcome.css"}}">{{end}}

{{define "welcome-panel"}}
  <aside class="welcome-panel cedar">
    {{template "cigar"}}
    <p class="welcome-tagline">{{t "welcome.tagline"}}</p>
    <p>{{t "welcome.message"}}</p>
  </aside>
{{end}}

{{define "title"}}{{t "privacy.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/account.css"}}">{{end}}

{{define "content"}}
  <article class="policy">
    <header class="stack">
      <h1>{{t "privacy.title"}}</h1>
      <p class="prose secondary">{{t "privacy.summary.body"}}</p>
      {{with .SupportEmail}}
        <p class="secondary">{{t "privacy.contact"}}<br><a class="text-link" href="mailto:{{.}}">{{.}}</a></p>
      {{end}}
    </header>
    <div class="stack">
      {{template "policy-section" "privacy.phone."}}
      {{template "policy-section" "privacy.account."}}
      {{template "policy-section" "privacy.cloud."}}
      {{template "policy-section" "privacy.chat."}}
      {{template "policy-section" "privacy.catalogue."}}
      {{template "policy-section" "privacy.crashes."}}
      {{template "policy-section" "privacy.cookies."}}
      {{template "policy-section" "privacy.deletion."}}
      <a class="button" href="/portal/account/delete">{{t "deleteAccount.action"}}</a>
    </div>
  </article>
{{end}}

{{/* Takes a key prefix. */}}
{{define "policy-section"}}
  <section class="card">
    <h2>{{t (print . "title")}}</h2>
    <p class="prose">{{t (print . "body")}}</p>
  </section>
{{end}}

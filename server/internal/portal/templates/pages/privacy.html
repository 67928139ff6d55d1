{{define "title"}}{{t "privacy.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/account.css"}}">{{end}}

{{define "content"}}
  <article class="policy">
    <header class="stack">
      <h1>{{t "privacy.title"}}</h1>
      <p class="prose secondary">{{t "privacy.summary"}}</p>
    </header>
    <div class="stack">
      {{template "policy-section" "phone"}}
      {{template "policy-section" "account"}}
      {{template "policy-section" "archive"}}
      {{template "policy-section" "chat"}}
      {{template "policy-section" "requests"}}
      {{template "policy-section" "crashes"}}
      {{template "policy-section" "cookies"}}
      {{template "policy-section" "deletion"}}
      <a class="button" href="/portal/account/delete">{{t "deleteAccount.action"}}</a>
    </div>
  </article>
{{end}}

{{define "policy-section"}}
  <section class="card">
    <h2>{{t (printf "privacy.%s.title" .)}}</h2>
    <p class="prose">{{t (printf "privacy.%s.text" .)}}</p>
  </section>
{{end}}

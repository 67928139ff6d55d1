{{define "title"}}{{t "profile.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/account.css"}}">{{end}}

{{define "content"}}
  <div class="narrow-page stack">
    <h1>{{t "profile.title"}}</h1>
    <section class="card profile">
      <span class="avatar" aria-hidden="true">{{printf "%.1s" .Nickname}}</span>
      <div>
        <h2>{{.Nickname}}</h2>
        <p class="caption">{{.Email}}</p>
      </div>
    </section>
    <div class="card menu">
      <a class="menu-row" href="/portal/privacy">
        {{template "icon" "lock"}}
        <p>{{t "privacy.title"}} <span class="caption">{{t "profile.privacyCaption"}}</span></p>
        {{template "icon" "forward"}}
      </a>
      <a class="menu-row menu-row-danger" href="/portal/account/delete">
        {{template "icon" "delete"}}
        <p>{{t "deleteAccount.action"}} <span class="caption">{{t "deleteAccount.removedCaption"}}</span></p>
        {{template "icon" "forward"}}
      </a>
    </div>
    <form class="stack" method="post" action="/portal/logout">
      <button class="button">{{template "icon" "sign-out"}}{{t "profile.signOut"}}</button>
      <p class="caption">{{t "profile.signOutCaption"}}</p>
    </form>
  </div>
{{end}}

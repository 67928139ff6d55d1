{{define "title"}}{{t "deleteAccount.action"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/account.css"}}">{{end}}

{{define "content"}}
  <form class="narrow-page stack" method="post" action="/portal/account/delete">
    <h1>{{t "deleteAccount.action"}}</h1>
    <p class="secondary">{{t "deleteAccount.message" "email" .Email}}</p>
    <ul class="card menu">
      <li class="menu-row menu-row-danger">
        {{template "icon" "delete"}}
        <p>{{t "deleteAccount.removed"}} <span class="caption">{{t "deleteAccount.removedCaption"}}</span></p>
      </li>
      <li class="menu-row">
        {{template "icon" "phone"}}
        <p>{{t "deleteAccount.kept"}} <span class="caption">{{t "deleteAccount.keptCaption"}}</span></p>
      </li>
      <li class="menu-row">
        {{template "icon" "alert"}}
        <p>{{t "deleteAccount.subscription"}} <span class="caption">{{t "deleteAccount.subscriptionCaption"}}</span></p>
      </li>
    </ul>
    {{template "password-field" .}}
    <div class="button-row">
      <a class="button" href="/portal/account">{{t "common.cancel"}}</a>
      <button class="button button-danger">{{t "deleteAccount.action"}}</button>
    </div>
  </form>
{{end}}

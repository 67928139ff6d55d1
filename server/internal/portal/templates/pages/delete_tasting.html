{{define "title"}}{{t "deleteTasting.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/lists.css"}}">{{end}}

{{define "content"}}
  <form class="narrow-page stack" method="post" action="/portal/tastings/{{.Tasting.ID}}/delete">
    <h1>{{t "deleteTasting.title"}}</h1>
    {{if .HasChanged}}
      <p class="notice notice-error" role="alert">{{template "icon" "alert"}}{{t "deleteTasting.conflict"}}</p>
    {{end}}
    {{template "tasting-card" .Tasting}}
    <p class="secondary">{{t "deleteTasting.message" "name" .Tasting.Name}} {{t "deleteTasting.syncMessage"}}</p>
    <input type="hidden" name="version" value="{{.Version}}">
    <div class="button-row">
      <a class="button" href="/portal/tastings/{{.Tasting.ID}}">{{t "common.cancel"}}</a>
      <button class="button button-danger">{{t "deleteTasting.action"}}</button>
    </div>
  </form>
{{end}}

{{define "favourite-mark"}}
  <span class="favourite-mark" role="img" aria-label="{{t "journal.favourite"}}">{{template "icon" "heart"}}</span>
{{end}}

{{define "score-label"}}{{with .}}{{t "sheet.finalScoreValue" "finalScore" .}}{{else}}{{t "sheet.noFinalScore"}}{{end}}{{end}}

{{define "tasting-card"}}
  <a class="card entry" href="/portal/tastings/{{.ID}}">
    {{template "tasting-picture" .}}
    <div class="entry-text">
      <p class="label">{{.Brand}}{{if .IsFavourite}}{{template "favourite-mark"}}{{end}}</p>
      <h2>{{.Name}}</h2>
      <p class="caption">{{joinCaption .Vitola (formatDate .TastedOn.Time)}}</p>
    </div>
    <span class="score" role="img" aria-label="{{template "score-label" .FinalScore}}">{{or .FinalScore "—"}}</span>
  </a>
{{end}}

{{define "list-items"}}
  <ul class="entries">{{range .Items}}{{template "list-item-card" .}}{{end}}</ul>
  {{if gt .PageCount 1}}{{template "pagination" .Pagination}}{{end}}
  <p class="caption">{{t "listItems.readOnly"}}</p>
{{end}}

{{define "list-item-card"}}
  <li class="card entry">
    <div class="picture band-{{getBandIndex .Brand}}">{{template "cigar"}}</div>
    <div class="entry-text">
      {{with .Brand}}<p class="label">{{.}}</p>{{end}}
      <h2>{{.Label}}</h2>
      <p class="caption">{{t "listItems.addedOn" "date" (formatDate .AddedOn.Time)}}</p>
      {{with .PriceCents}}<p class="caption">{{t "listItems.unitPrice" "price" (formatPrice . $.Currency)}}</p>{{end}}
    </div>
    {{if eq .List "humidor"}}
      {{with .Quantity}}
        <span class="score" role="img" aria-label="{{t "humidor.quantity" "quantity" .}}"><small>×</small>{{.}}</span>
      {{else}}
        <span class="tag">{{t "humidor.noneLeft"}}</span>
      {{end}}
    {{end}}
    {{with .Notes}}<p class="entry-notes user-text">{{.}}</p>{{end}}
  </li>
{{end}}

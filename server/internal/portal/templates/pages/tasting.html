{{define "title"}}{{.Tasting.Brand}} {{.Tasting.Name}}{{end}}

{{define "head"}}
  <link rel="stylesheet" href="{{getStaticPath "css/tasting.css"}}">
  <script type="module" src="{{getStaticPath "js/tasting.js"}}"></script>
{{end}}

{{define "content"}}
  <div class="tasting-actions">
    <a class="text-link" href="/portal/tastings">{{template "icon" "back"}}{{t "journal.title"}}</a>
    <button id="print" class="button" hidden>{{template "icon" "print"}}<span>{{t "tasting.print"}}</span></button>
    <a class="button" href="/portal/tastings/{{.Tasting.ID}}/delete">
      {{template "icon" "delete"}}<span>{{t "common.delete"}}</span>
    </a>
    <a class="button button-primary" href="/portal/tastings/{{.Tasting.ID}}/edit">
      {{template "icon" "edit"}}<span>{{t "tasting.edit"}}</span>
    </a>
  </div>
  <article class="tasting">
    <div class="tasting-main">
      {{template "tasting-heading" .Tasting}}
      {{with .Tasting.Overall}}<blockquote class="description user-text">{{.}}</blockquote>{{end}}
      <section class="card stack chart-card">
        <h2 class="label">{{t "tasting.chartTitle"}}</h2>
        {{if .Chart.Points}}
          {{template "phase-chart" .Chart}}
        {{else}}
          <p class="secondary">{{t "tasting.notScored"}}</p>
          <a class="button" href="/portal/tastings/{{.Tasting.ID}}/edit#sheet">{{t "tasting.scoreNow"}}</a>
        {{end}}
      </section>
      {{with .Notes}}{{template "phase-notes" .}}{{end}}
    </div>
    <div class="tasting-side">
      <div class="hero">
        {{with .Tasting.PhotoRemoteKey}}
          <div class="picture"><img src="/portal/photos/{{.}}" alt="{{t "tasting.photo"}}"></div>
          <a class="chip" href="/portal/photos/{{.}}">{{t "tasting.openPhoto"}}</a>
        {{else}}
          {{template "tasting-picture" .Tasting}}
          {{if .HasPhoto}}<p class="caption">{{t "tasting.missingPhoto"}}</p>{{end}}
        {{end}}
      </div>
      {{with .Facts}}
        <dl class="card facts">
          {{range .}}<div><dt class="label">{{t .LabelKey}}</dt> <dd>{{.Value}}</dd></div>{{end}}
        </dl>
      {{end}}
    </div>
  </article>
{{end}}

{{define "tasting-heading"}}
  <header class="tasting-heading">
    <div>
      <p class="label">
        {{joinCaption .Brand (formatCountry .Country)}}{{if .IsFavourite}}{{template "favourite-mark"}}{{end}}
      </p>
      <h1>{{.Name}}</h1>
      <p class="secondary">
        {{formatLongDate .TastedOn.Time}}{{with .Pairing}} · {{t "tasting.pairedWith" "pairing" .}}{{end}}
      </p>
    </div>
    {{template "score-ring" .FinalScore}}
  </header>
{{end}}

{{define "phase-notes"}}
  <section class="card phase-notes">
    <h2 class="label">{{t "tasting.notesGroup"}}</h2>
    {{range .}}
      <section class="phase-note">
        <header>
          <h3>{{t (printf "phases.%s.name" .Phase)}}</h3>
          {{with .Score}}<span class="score" role="img" aria-label="{{t "sheet.scoreValue" "score" .}}">{{.}}</span>{{end}}
        </header>
        {{with .Notes}}<p class="prose user-text">{{.}}</p>{{end}}
        {{with listFlavourNames .Flavours}}
          <ul class="chips">{{range .}}<li class="tag">{{.}}</li>{{end}}</ul>
        {{end}}
      </section>
    {{end}}
  </section>
{{end}}

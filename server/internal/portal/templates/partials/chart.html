{{define "score-ring"}}
  <svg class="score-ring" viewBox="0 0 96 96" role="img" aria-label="{{template "score-label" .}}">
    <circle cx="48" cy="48" r="44"/>
    {{with .}}<circle class="score-arc" cx="48" cy="48" r="44" pathLength="100" stroke-dasharray="{{.}} 100"/>{{end}}
    <text x="48" y="59">{{or . "—"}}</text>
  </svg>
{{end}}

{{define "phase-chart"}}
  <svg class="chart" height="120" aria-hidden="true">
    {{range .Segments}}
      <line x1="{{.From.XPercent}}%" y1="{{.From.Y}}" x2="{{.To.XPercent}}%" y2="{{.To.Y}}"/>
    {{end}}
    {{range .Points}}
      <circle cx="{{.XPercent}}%" cy="{{.Y}}" r="15"/>
      <text x="{{.XPercent}}%" y="{{.Y}}">{{.Score}}</text>
    {{end}}
  </svg>
  <div class="chart-axis caption" aria-hidden="true">
    {{range .Phases}}<span>{{t (printf "phases.%s.shortName" .)}}</span>{{end}}
  </div>
  <ul class="visually-hidden">
    {{range .Points}}<li>{{t (printf "phases.%s.name" .Phase)}}: {{t "sheet.scoreValue" "score" .Score}}</li>{{end}}
  </ul>
{{end}}

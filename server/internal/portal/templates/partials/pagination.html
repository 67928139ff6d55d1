{{define "pagination"}}
  <nav class="chips pagination" aria-label="{{t "pagination.title"}}">
    {{with .PreviousPath}}
      <a class="chip" rel="prev" href="{{.}}">{{template "icon" "back"}}{{t "pagination.previous"}}</a>
    {{end}}
    {{range .Links}}
      {{if .IsAfterGap}}<span class="secondary">…</span>{{end}}
      <a class="chip" href="{{.Path}}" aria-label="{{t "pagination.page" "number" .Number}}"
        {{if .IsCurrent}}aria-current="page"{{end}}>{{.Number}}</a>
    {{end}}
    {{with .NextPath}}
      <a class="chip" rel="next" href="{{.}}">{{t "pagination.next"}}{{template "icon" "forward"}}</a>
    {{end}}
  </nav>
{{end}}

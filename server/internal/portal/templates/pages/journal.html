{{define "title"}}{{t "journal.title"}}{{end}}

{{define "head"}}<link rel="stylesheet" href="{{getStaticPath "css/lists.css"}}">{{end}}

{{define "content"}}
  <header class="page-header">
    <h1>{{t "journal.title"}}</h1>
    {{with .MatchCount}}<p class="secondary">{{t "journal.count" "count" . "formattedCount" (formatNumber .)}}</p>{{end}}
  </header>
  {{if or .MatchCount .Query.Search .Query.IsFavouritesOnly}}{{template "toolbar" .Query}}{{end}}
  {{if .MatchCount}}
    <ul class="entries gallery">
      {{range .Tastings}}<li>{{template "tasting-card" .}}</li>{{end}}
    </ul>
    {{if gt .PageCount 1}}{{template "pagination" .Pagination}}{{end}}
  {{else}}
    <section class="empty-state">{{template "empty-journal" .Query}}</section>
  {{end}}
{{end}}

{{define "toolbar"}}
  <div class="toolbar">
    <form class="search" role="search" action="/portal/tastings">
      <input name="q" type="search" value="{{.Search}}" placeholder="{{t "journal.search"}}" aria-label="{{t "journal.search"}}">
      <button class="button button-plain" aria-label="{{t "common.search"}}">{{template "icon" "search"}}</button>
      {{range $name, $values := .ListKeptParameters}}<input type="hidden" name="{{$name}}" value="{{index $values 0}}">{{end}}
    </form>
    <a class="chip" href="{{.FormatFavouritesTogglePath}}" aria-label="{{t "journal.favouritesOnly"}}"
      title="{{t "journal.favouritesOnly"}}" {{if .IsFavouritesOnly}}aria-current="true"{{end}}>
      {{template "icon" "heart"}}
    </a>
    <nav class="chips" aria-label="{{t "journal.sort"}}">
      {{range .ListSortLinks}}
        {{$label := t (printf "journal.sortFields.%s" .Field)}}
        {{if .IsCurrent}}
          <a class="chip" href="{{.Path}}" aria-current="true"
            aria-label="{{t (printf "journal.sortLabels.%s" $.Direction) "field" $label}}">
            {{$label}}{{template "icon" $.Direction}}
          </a>
        {{else}}
          <a class="chip" href="{{.Path}}" aria-label="{{t "journal.sortLabels.inactive" "field" $label}}">{{$label}}</a>
        {{end}}
      {{end}}
    </nav>
  </div>
{{end}}

{{define "empty-journal"}}
  {{if .Search}}
    <span class="icon-tile">{{template "icon" "search"}}</span>
    <h2>{{t "common.noResults"}}</h2>
    <p class="secondary">{{t "journal.noResultsMessage"}}</p>
    <a class="button button-primary" href="/portal/tastings">{{t "journal.showAll"}}</a>
  {{else if .IsFavouritesOnly}}
    <span class="icon-tile">{{template "icon" "heart"}}</span>
    <h2>{{t "journal.noFavouritesTitle"}}</h2>
    <p class="secondary">{{t "journal.noFavouritesMessage"}}</p>
    <a class="button button-primary" href="/portal/tastings">{{t "journal.showAll"}}</a>
  {{else}}
    <div class="picture">{{template "cigar"}}</div>
    <h2>{{t "journal.emptyTitle"}}</h2>
    <p class="secondary">{{t "journal.emptyMessage"}}</p>
    <a class="button button-primary" href="/portal/tastings">{{t "layout.reload"}}</a>
  {{end}}
{{end}}

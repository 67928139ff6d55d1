{{define "title"}}{{t "edit.title"}}{{end}}

{{define "head"}}
  <link rel="stylesheet" href="{{getStaticPath "css/edit.css"}}">
  <script type="module" src="{{getStaticPath "js/edit.js"}}"></script>
{{end}}

{{define "content"}}
  {{$fields := .Form.Fields}}
  <form id="editor" class="editor" method="post" action="/portal/tastings/{{.TastingID}}/edit" novalidate
    {{if .ErrorKey}}data-unsaved{{end}}>
    <header class="editor-header">
      <div>
        <p class="label">{{joinCaption $fields.brand.Value $fields.name.Value}}</p>
        <h1>{{t "edit.title"}}</h1>
      </div>
      <div class="editor-actions">
        <a class="button" href="/portal/tastings{{if not .IsDeleted}}/{{.TastingID}}{{end}}">{{t "common.cancel"}}</a>
        <button class="button button-primary">
          {{if .Credentials}}{{t "edit.signInAndSave"}}
          {{else if .IsDeleted}}{{t "edit.restoreAndSave"}}
          {{else}}{{t "common.save"}}
          {{end}}
        </button>
      </div>
    </header>
    <input type="hidden" name="version" value="{{.Version}}">
    {{if .ErrorKey}}{{template "save-failure" .}}{{end}}
    <div class="editor-columns">
      <div class="stack">{{template "detail-sections" $fields}}</div>
      <div id="sheet" class="stack">
        <section class="card stack">
          <h2><label for="overall">{{$fields.overall.Label}}</label></h2>
          <div class="field">
            <textarea rows="6" placeholder="{{t "sheet.descriptionPlaceholder"}}"
              {{template "field-attributes" $fields.overall}}>{{template "textarea-value" $fields.overall}}</textarea>
            {{template "field-status" $fields.overall}}
          </div>
        </section>
        {{template "phase-sections" .Form}}
      </div>
    </div>
  </form>
{{end}}

{{define "save-failure"}}
  <div class="notice notice-error">
    {{template "icon" "alert"}}
    <div class="stack">
      <div role="alert">
        <strong>{{t "edit.notSaved"}}</strong>
        <p>{{t .ErrorKey}}</p>
      </div>
      {{with .Credentials}}
        <div class="editor-credentials">
          {{template "email-field" .}}
          {{template "password-field" .}}
          <a class="text-link" href="/portal/forgot-password" target="_blank">{{t "forgotPassword.link"}}</a>
        </div>
      {{end}}
    </div>
  </div>
{{end}}

{{define "detail-sections"}}
  <section class="card field-grid">
    <h2 class="field-wide">{{t "edit.cigarGroup"}}</h2>
    {{template "text-field" .name}}
    {{template "text-field" .brand}}
    {{template "select-field" .country}}
    {{template "date-field" .tastedOn}}
  </section>
  <section class="card field-grid">
    <h2 class="field-wide">{{t "edit.detailsGroup"}}</h2>
    {{template "text-field" .vitola}}
    {{template "colour-field" .colour}}
    {{template "select-field" .format}}
    {{template "select-field" .manufacture}}
    {{template "number-field" .ringGauge}}
    {{template "number-field" .lengthMm}}
    {{template "number-field" .priceCents}}
    {{template "select-field" .currency}}
  </section>
  <section class="card field-grid">
    <h2 class="field-wide">{{t "sheet.impressions"}}</h2>
    {{template "select-field" .draw}}
    {{template "select-field" .burn}}
    <div class="field-wide">{{template "select-field" .strength}}</div>
    {{template "text-field" .pairing}}
    {{template "checkbox-field" .isFavourite}}
  </section>
{{end}}

{{define "colour-field"}}
  <div class="field field-wide">
    <span id="{{.Name}}.label" class="field-label">{{.Label}}</span>
    <div class="swatches" role="radiogroup" aria-labelledby="{{.Name}}.label">
      {{range .Options}}
        <label class="swatch" data-colour="{{.Value}}" title="{{.Label}}">
          <input class="visually-hidden" type="radio" name="{{$.Name}}" value="{{.Value}}"
            {{if $.HasValue .Value}}checked{{end}}>
          <span>{{.Label}}</span>
        </label>
      {{end}}
    </div>
    {{template "field-status" .}}
  </div>
{{end}}

{{/* Each template takes a tastingform.Field. None sets maxlength, which would silently cut pasted text. */}}

{{define "field-attributes" -}}
  id="{{.Name}}" name="{{.Name}}" {{if .Error}}aria-invalid="true" autofocus{{end}}
  {{if or .Error .ConflictingText}}aria-describedby="{{.Name}}.status"{{end}}
{{- end}}

{{define "field-status"}}
  <input type="hidden" name="{{.Name}}.checksum" value="{{.Checksum}}">
  {{if or .Error .ConflictingText}}
    <div id="{{.Name}}.status" class="field-status">
      {{with .Error}}<p class="field-error">{{.}}</p>{{end}}
      {{with .ConflictingText}}
        <div class="field-conflict">
          <p class="label">{{t "edit.otherVersion"}}</p>
          <p class="user-text">{{.}}</p>
        </div>
      {{end}}
    </div>
  {{end}}
{{end}}

{{define "field-label"}}<label class="field-label" for="{{.Name}}">{{.Label}}</label>{{end}}

{{define "text-field"}}
  <div class="field field-wide">
    {{template "field-label" .}}
    <input value="{{.Value}}" {{template "field-attributes" .}}>
    {{template "field-status" .}}
  </div>
{{end}}

{{define "number-field"}}
  <div class="field">
    {{template "field-label" .}}
    <input value="{{.Value}}" inputmode="decimal" {{template "field-attributes" .}}>
    {{template "field-status" .}}
  </div>
{{end}}

{{define "date-field"}}
  <div class="field field-medium">
    {{template "field-label" .}}
    <input value="{{.Value}}" type="date" {{template "field-attributes" .}}>
    {{template "field-status" .}}
  </div>
{{end}}

{{define "select-field"}}
  <div class="field {{if ne .Name "currency"}}field-medium{{end}}">
    {{template "field-label" .}}
    <select {{template "field-attributes" .}}>
      {{- range .ListSelectOptions}}
        <option value="{{.Value}}" {{if eq .Value $.Value}}selected{{end}}>{{.Label}}</option>
      {{- end}}
    </select>
    {{template "field-status" .}}
  </div>
{{end}}

{{define "checkbox-field"}}
  <div class="field field-wide">
    <label class="chip">
      <input class="visually-hidden" type="checkbox" value="on" {{if .Value}}checked{{end}} {{template "field-attributes" .}}>
      {{template "icon" "heart"}}{{.Label}}
    </label>
    {{template "field-status" .}}
  </div>
{{end}}

{{/* Browsers drop the first line break of a textarea, so this one protects the value's own. */}}
{{define "textarea-value"}}{{"\n"}}{{.Value}}{{end}}

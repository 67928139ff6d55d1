{{define "score-field"}}
  {{$field := .Score}}
  <div class="field">
    <div class="score-scale" role="radiogroup" aria-label="{{t "sheet.scoreLabel" "phaseName" .Name}}">
      <label class="chip" title="{{t "sheet.notScored"}}">
        <input class="visually-hidden" type="radio" name="{{$field.Name}}" value=""
          aria-label="{{t "sheet.notScored"}}" {{if not $field.Value}}checked{{end}}>—
      </label>
      {{range $field.Options}}
        <label class="chip">
          <input class="visually-hidden" type="radio" name="{{$field.Name}}" value="{{.Value}}"
            {{if $field.HasValue .Value}}checked{{end}}>{{.Label}}
        </label>
      {{end}}
    </div>
    {{template "field-status" $field}}
  </div>
{{end}}

{{/* Takes a tastingform.Form. edit.css hides the unchecked flavours until their details element is open. */}}
{{define "phase-sections"}}
  {{range $phase := .Phases}}
    <section class="card stack" aria-label="{{.Name}}">
      <h2>{{.Name}}</h2>
      {{template "score-field" .}}
      {{with $field := .Flavours}}
        <div class="flavour-picker" role="group" aria-label="{{.Label}}">
          <details>
            <summary class="chip" aria-label="{{t "sheet.addFlavourLabel" "phaseName" $phase.Name}}">
              {{template "icon" "plus"}}{{.Label}}
            </summary>
          </details>
          {{range $.FlavourFamilies}}
            <div class="flavour-family">
              <span class="label">{{.Label}}</span>
              {{range .Options}}
                <label class="chip">
                  <input class="visually-hidden" type="checkbox" name="{{$field.Name}}" value="{{.Value}}"
                    {{if $field.HasValue .Value}}checked{{end}}>{{.Label}}
                </label>
              {{end}}
            </div>
          {{end}}
        </div>
        {{template "field-status" .}}
      {{end}}
      <div class="field">
        <textarea rows="3" placeholder="{{.Prompt}}" aria-label="{{t "sheet.notesLabel" "phaseName" .Name}}"
          {{template "field-attributes" .Notes}}>{{template "textarea-value" .Notes}}</textarea>
        {{template "field-status" .Notes}}
      </div>
    </section>
  {{end}}
{{end}}

{{/* One drawing, 300 × 52. pictures.css gives it a wrapper colour, a band colour and an outline. */}}
{{define "cigar-definitions"}}
  <linearGradient id="cigar-shading" x2="0" y2="1">
    <stop offset="0" stop-color="#000" stop-opacity=".3"/>
    <stop offset=".12" stop-color="#000" stop-opacity="0"/>
    <stop offset=".28" stop-color="#fff" stop-opacity=".2"/>
    <stop offset=".5" stop-color="#fff" stop-opacity="0"/>
    <stop offset=".5" stop-color="#000" stop-opacity="0"/>
    <stop offset="1" stop-color="#000" stop-opacity=".5"/>
  </linearGradient>
  <clipPath id="outline-parejo"><path d="M3 0h273c32 0 32 52 0 52H3Q-3 26 3 0Z"/></clipPath>
  <clipPath id="outline-torpedo"><path d="M3 0h232q36 0 63 22 4 4 0 8-27 22-63 22H3Q-3 26 3 0Z"/></clipPath>
  <clipPath id="outline-perfecto"><path d="M0 18Q35 0 110 0h80q75 0 108 21 4 5 0 10-33 21-108 21h-80Q35 52 0 34Z"/></clipPath>
  <clipPath id="outline-tuscan"><path d="M0 17q150-20 300 0v18Q150 55 0 35Z"/></clipPath>
  <g id="cigar">
    <path class="cigar-wrapper" d="M0 0h300v52H0Z"/>
    <path class="cigar-seams" d="M8 0q8 30 34 52M52 0q8 30 34 52M96 0q8 30 34 52M140 0q8 30 34 52M228 0q8 30 34 52M277 0q5 26 0 52"/>
    <path class="cigar-band" d="M188-2h42v56h-42Z"/>
    <ellipse class="cigar-emblem" cx="209" cy="26" rx="9" ry="14"/>
    <ellipse class="cigar-emblem" cx="209" cy="26" rx="1" ry="1"/>
    <path fill="url(#cigar-shading)" d="M0 0h300v52H0Z"/>
  </g>
{{end}}

{{define "cigar"}}<svg class="cigar" viewBox="0 0 300 52" aria-hidden="true"><use href="#cigar"/></svg>{{end}}

{{define "tasting-picture"}}
  <div class="picture band-{{getBandIndex .Brand}}" data-shape="{{.Format}}" data-colour="{{with .Colour}}{{.}}{{end}}">
    {{with .PhotoRemoteKey}}
      <img src="/portal/thumbnails/{{.}}" alt="{{t "tasting.photo"}}" loading="lazy">
    {{else}}
      {{template "cigar"}}
    {{end}}
  </div>
{{end}}

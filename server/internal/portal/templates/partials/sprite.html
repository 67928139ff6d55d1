{{define "icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><use href="#icon-{{.}}"/></svg>{{end}}

{{define "sprite"}}
  <svg class="visually-hidden" aria-hidden="true">
    <defs>
      <path id="icon-account" d="M16 8a4 4 0 1 1-8 0 4 4 0 0 1 8 0ZM4.5 20.5c1-7 14-7 15 0"/>
      <path id="icon-alert" d="M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0ZM12 7.5v5m0 3.5v.2"/>
      <path id="icon-ascending" d="M12 19V5m-6 6 6-6 6 6"/>
      <path id="icon-back" d="m15 5-7 7 7 7"/>
      <path id="icon-bookmark" d="M6 4h12v17l-6-4.5L6 21Z"/>
      <path id="icon-check" d="m5 12.5 4.5 4.5L19 7.5"/>
      <path id="icon-delete" d="M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13m-8 4v5m4-5v5"/>
      <path id="icon-descending" d="M12 5v14m-6-6 6 6 6-6"/>
      <path id="icon-edit" d="m4 20 1-5L16 4l4 4L9 19Zm9.5-13.5 4 4"/>
      <path id="icon-forward" d="m9 5 7 7-7 7"/>
      <path id="icon-heart" d="M12 20 4.5 12.5a4.8 4.8 0 0 1 7.5-6 4.8 4.8 0 0 1 7.5 6Z"/>
      <path id="icon-humidor" d="M3 4h18v5H3Zm2 5v11h14V9m-9 4h4"/>
      <path id="icon-journal" d="M4 6h15M4 11h10M4 16h5m4 4 .5-3 5.5-5.5 2.5 2.5-5.5 5.5Z"/>
      <path id="icon-lock" d="M5 11h14v9H5Zm3 0V8a4 4 0 0 1 8 0v3"/>
      <path id="icon-mail" d="M3 5h18v14H3Zm0 2 9 6 9-6"/>
      <path id="icon-phone" d="M7 3h10v18H7Zm4 14.5h2"/>
      <path id="icon-plus" d="M12 5v14M5 12h14"/>
      <path id="icon-print" d="M7 8V3h10v5M7 17H3V8h18v9h-4M7 13h10v8H7Z"/>
      <path id="icon-search" d="M17 10.5a6.5 6.5 0 1 1-13 0 6.5 6.5 0 0 1 13 0Zm-1.5 5L20 20"/>
      <path id="icon-sign-out" d="M10 4H4v16h6m0-8h11m-4-4 4 4-4 4"/>
      {{template "cigar-definitions"}}
    </defs>
  </svg>
{{end}}

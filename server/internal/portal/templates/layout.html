<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#3A2217">
    <title>{{template "title" .Page}} · Tercio</title>
    <link rel="icon" href="{{getStaticPath "logo.svg"}}">
    <link rel="stylesheet" href="{{getStaticPath "css/base.css"}}">
    <link rel="stylesheet" href="{{getStaticPath "css/layout.css"}}">
    <link rel="stylesheet" href="{{getStaticPath "css/components.css"}}">
    <link rel="stylesheet" href="{{getStaticPath "css/forms.css"}}">
    <link rel="stylesheet" href="{{getStaticPath "css/pictures.css"}}">
    {{block "head" .}}{{end}}
    <link rel="stylesheet" href="{{getStaticPath "css/print.css"}}" media="print">
  </head>
  <body>
    {{template "sprite"}}
    <a class="skip-link button" href="#content">{{t "layout.skip"}}</a>
    <header class="site-header">
      <div class="container">
        <a class="wordmark" href="/portal/tastings"><img src="{{getStaticPath "logo.svg"}}" alt="">Tercio</a>
        {{with .Navigation}}
          <nav class="tabs" aria-label="{{t "layout.sections"}}">
            {{range .}}
              <a href="{{.Path}}" {{if .IsCurrent}}aria-current="true"{{end}}>
                {{template "icon" .Icon}}{{t .LabelKey}}
              </a>
            {{end}}
          </nav>
        {{end}}
      </div>
    </header>
    <main id="content" class="container">
      {{with .FlashKey}}
        <p class="notice notice-success" role="status">{{template "icon" "check"}}{{t .}}</p>
      {{end}}
      {{template "content" .Page}}
    </main>
    <footer class="site-footer container caption">
      <span>{{t "layout.healthWarning"}}</span>
      <a href="/portal/privacy">{{t "privacy.title"}}</a>
    </footer>
  </body>
</html>

/** A Mustache template, in which every value is HTML-escaped. The colours are the app's. */
export const WEB_PAGE_TEMPLATE = `<!doctype html>
<html lang="{{lang}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Rokuscope</title>
    {{#post}}
    <meta property="og:title" content="{{authorName}} · Rokuscope">
    <meta property="og:description" content="{{text}}">
    {{#photos.0}}<meta property="og:image" content="{{origin}}{{.}}">{{/photos.0}}
    {{/post}}
    <style>
      body { max-width: 480px; margin: 0 auto; padding: 16px; background: #0c0812; color: #f6f0f7; font: 17px/1.5 system-ui, sans-serif; }
      body, article { display: grid; gap: 12px; overflow-wrap: anywhere; }
      h1 { margin: 8px 0; font: 600 26px Georgia, serif; }
      article { padding: 16px; border: 1px solid #30253f; border-radius: 16px; background: #171120; }
      p { margin: 0; white-space: pre-wrap; }
      img { width: 100%; border-radius: 12px; }
      small { display: block; color: #9d8eab; }
      .hall { color: #d2b5ff; }
      a { position: sticky; bottom: 16px; padding: 14px; border-radius: 14px; background: #ff4f81; color: #1d0410; font-weight: 700; text-decoration: none; }
      a, body > small { text-align: center; }
    </style>
  </head>
  <body>
    <h1>Rokuscope</h1>
    <article>
      {{#post}}
      <header><b>{{authorName}}</b><small>{{dateText}}</small></header>
      <p>{{text}}</p>
      {{#lottery.drawnNumber}}<p><small>{{texts.drawnNumber}}</small><b>{{.}}</b></p>{{/lottery.drawnNumber}}
      {{#lottery.entrantCount}}<p><small>{{texts.entrantCount}}</small><b>{{.}}</b></p>{{/lottery.entrantCount}}
      {{#photos}}<img src="{{.}}" alt="{{texts.photo}}">{{/photos}}
      {{#hallName}}<p class="hall">{{hallName}}</p>{{/hallName}}
      {{/post}}
      {{^post}}<p>{{texts.missing}}</p>{{/post}}
    </article>
    <a href="{{appUrl}}">{{texts.openApp}}</a>
    <small>{{texts.appRequired}}</small>
  </body>
</html>`;

/**
 * Mustache templates, in which every value is HTML-escaped. The colours are the app's.
 * Links are relative, so the pages also work below a path prefix.
 */
export const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="{{lang}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>{{title}} · Rokuscope</title>
    <style>
      body { max-width: 640px; margin: 0 auto; padding: 16px; background: #0c0812; color: #f6f0f7; font: 16px/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
      main, section, form { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
      header { margin: 8px 0 16px; font: 600 26px Georgia, serif; }
      h1, h2, p { margin: 0; }
      h1 { font-size: 22px; }
      h2 { font-size: 17px; }
      p, label { color: #cbbdd4; }
      b { color: #f6f0f7; }
      section, form, [role] { padding: 16px; border: 1px solid #30253f; border-radius: 16px; background: #171120; }
      [role=alert] { background: #3a2b12; color: #ffc56b; }
      [role=status] { background: #0f2f23; color: #45de9d; }
      input, button { box-sizing: border-box; min-height: 52px; padding: 8px 16px; border: 0; border-radius: 14px; font: inherit; }
      input { border: 1px solid #9d8eab; background: #211830; color: inherit; }
      button { background: #ff4f81; color: #1d0410; font-weight: 700; cursor: pointer; }
      button:active { opacity: 0.7; }
      nav { display: flex; flex-wrap: wrap; column-gap: 20px; margin-top: 8px; }
      a { display: inline-block; padding: 10px 0; color: #ff9ab6; }
      a[hreflang] { color: #9d8eab; }
    </style>
  </head>
  <body>
    <header>Rokuscope</header>
    <main>
      <h1>{{title}}</h1>
      {{>content}}
    </main>
    <nav>
      <a href="privacy?lang={{lang}}">{{texts.privacyTitle}}</a>
      <a href="delete-account?lang={{lang}}">{{texts.deletionTitle}}</a>
    </nav>
    <nav>{{#languages}}<a href="?lang={{code}}" hreflang="{{code}}" lang="{{code}}">{{name}}</a>{{/languages}}</nav>
  </body>
</html>`;

export const PRIVACY_TEMPLATE = `
{{#sections}}<section><h2>{{heading}}</h2><p>{{body}}</p></section>{{/sections}}
<section><h2>{{texts.aiProvider}}</h2><p>{{providerName}}</p></section>
<section><h2>{{texts.contact}}</h2><a href="mailto:{{contactEmail}}">{{contactEmail}}</a></section>`;

const DELETION_INTRODUCTION = `
<p>{{texts.deletionBody}}</p>
{{#errorMessage}}<p role="alert">{{errorMessage}}</p>{{/errorMessage}}`;

export const DELETION_TEMPLATES = {
  email: `${DELETION_INTRODUCTION}
<form method="post">
  <label for="email">{{texts.email}}</label>
  <input id="email" name="email" value="{{email}}" inputmode="email" autocomplete="email" autocapitalize="none" required>
  <button>{{texts.sendCode}}</button>
</form>`,
  code: `${DELETION_INTRODUCTION}
<form method="post">
  <input type="hidden" name="email" value="{{email}}">
  <label for="code">{{texts.code}}<br><b>{{email}}</b></label>
  <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
  <button>{{texts.confirmDeletion}}</button>
  <a href="?lang={{lang}}">{{texts.restart}}</a>
</form>`,
  deleted: '<p role="status">{{texts.deleted}}</p>',
};

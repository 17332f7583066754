<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Demo {{.ProviderName}} sign-in</title>
    <style>
      :root {
        color-scheme: light dark;
        --page: #ffffff;
        --surface: #f5f5f5;
        --text: #1a1a1a;
        --secondary-text: #666666;
        --border: #d0d0d0;
        --danger: #c81e1e;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --page: #161616;
          --surface: #202020;
          --text: #ffffff;
          --secondary-text: #b3b3b3;
          --border: #505050;
          --danger: #ff7a7a;
        }
      }
      body {
        margin: 0;
        background: var(--page);
        color: var(--text);
        font-family: system-ui, sans-serif;
        line-height: 1.45;
      }
      main {
        max-width: 400px;
        margin: 0 auto;
        padding: 48px 24px;
      }
      h1 {
        margin: 8px 0 12px;
        font-size: 26px;
        line-height: 1.2;
        letter-spacing: -0.6px;
      }
      p {
        margin: 0;
        color: var(--secondary-text);
      }
      form,
      fieldset {
        display: grid;
        gap: 8px;
        margin: 24px 0 0;
        padding: 0;
        border: 0;
      }
      label {
        font-size: 14px;
        font-weight: 600;
      }
      input,
      button {
        box-sizing: border-box;
        width: 100%;
        min-height: 48px;
        padding: 0 16px;
        border: 1px solid var(--border);
        border-radius: 12px;
        background: none;
        color: inherit;
        font: inherit;
      }
      button:active {
        opacity: 0.6;
      }
      fieldset button {
        border: 0;
        background: var(--surface);
        font-size: 14px;
        text-align: start;
      }
      .overline {
        padding: 0 0 8px;
        color: var(--secondary-text);
        font-size: 12px;
        font-weight: 600;
        letter-spacing: 0.6px;
        text-transform: uppercase;
      }
      .hint {
        margin-bottom: 16px;
        font-size: 14px;
      }
      .error {
        color: var(--danger);
      }
      .primary {
        border-color: #0066cc;
        background: #0066cc;
        color: #ffffff;
        font-weight: 600;
      }
    </style>
  </head>
  <body>
    <main>
      <p class="overline">Demo {{.ProviderName}} sign-in</p>
      <h1>Let Dunlin use your mailbox?</h1>
      <p>Dunlin will be able to read, organize and send your email.</p>
      <form method="post" novalidate>
        <label for="address">Email address</label>
        <input id="address" name="address" type="email" autocapitalize="none" aria-describedby="hint" value="{{or .TypedAddress .DemoAddress}}" />
        {{if .Error}}
        <p id="hint" class="hint error" role="alert">{{.Error}}</p>
        {{else}}
        <p id="hint" class="hint">Keep the demo account, or type any other address.</p>
        {{end}}
        <button class="primary" name="decision" value="allow">Allow</button>
        <button name="decision" value="cancel">Cancel</button>
        <fieldset>
          <legend class="overline">Try another outcome</legend>
          <button name="decision" value="allowWithoutMail">Withhold mail access</button>
          {{if .IsOutlook}}
          <button name="decision" value="requireApproval">Require administrator approval</button>
          <button name="decision" value="allowWithoutSmtp">Connect with SMTP disabled</button>
          {{end}}
        </fieldset>
      </form>
    </main>
  </body>
</html>

<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Jianlin development inbox</title>
    <style>
      body {
        max-width: 640px;
        margin: 0 auto;
        padding: 16px;
        background: #faf8f3;
        color: #1b1a16;
        font:
          15px/1.6 system-ui,
          sans-serif;
      }
      article {
        margin: 12px 0;
        padding: 16px 20px;
        border-radius: 20px;
        background: #fff;
      }
      p {
        margin: 8px 0;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      small {
        color: #6f6b62;
      }
      a,
      code {
        color: #0a7759;
        font-size: 20px;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    {{range .}}
    <article>
      <small>{{.SentAt.Format "15:04:05"}} · {{.To}}</small>
      <p><strong>{{.Subject}}</strong></p>
      <p>{{.Text}}</p>
      {{with .Code}}<code>{{.}}</code>{{end}} {{with .Link}}<a href="{{.}}" target="_blank">Open link</a
      >{{end}}
    </article>
    {{else}}
    <p>Every SMS and mail that the development server sends appears here.</p>
    {{end}}
  </body>
</html>

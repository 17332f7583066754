<!doctype html>
<html lang="{{.Locale}}" dir="{{.Direction}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light">
<meta name="format-detection" content="telephone=no, email=no">
<title>{{.Heading}}</title>
</head>
<body style="margin:0;background-color:#EAF4FF;color:#1A1A1A;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
<table role="presentation" dir="{{.Direction}}" width="100%" cellpadding="0" cellspacing="0" style="background-color:#EAF4FF;background-image:linear-gradient(180deg,#FFFFFF,#E2F0FF 60%,#EAF4FF)">
  <tr>
    <td align="center" style="padding:56px 20px">
      <div style="font:700 52px/56px 'Crimson Pro',Georgia,serif;letter-spacing:-2px">Dunlin</div>
      <div style="margin:4px 0 32px;font-size:15px;line-height:22px;color:#5C5C5C">{{.Tagline}}</div>
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:420px;background-color:#FFFFFF;border:1px solid #D9E8F7;border-radius:16px;box-shadow:0 6px 20px rgba(0,70,140,0.08)">
        <tr>
          <td align="center" style="padding:28px 24px;overflow-wrap:anywhere">
            <h1 style="margin:0 0 8px;font-size:22px;line-height:28px;font-weight:600;text-wrap:balance">{{.Heading}}</h1>
            <p style="margin:0;font-size:15px;line-height:23px;color:#5C5C5C;text-wrap:pretty">{{.Body}}</p>
            {{- if .Code}}
            <div dir="ltr" style="margin-top:24px;padding:16px 0 16px 8px;background-color:#F7F7F7;border:1px solid #EBEBEB;border-radius:8px;font-size:32px;line-height:38px;font-weight:700;letter-spacing:8px;-webkit-user-select:all;user-select:all">{{.Code}}</div>
            {{- end}}
            {{- if .ButtonURL}}
            <a href="{{.ButtonURL}}" style="display:block;margin-top:12px;padding:13px 16px;background-color:#E6F3FF;border:1px solid #B9DBFA;border-radius:8px;color:#1A1A1A;font-size:15px;line-height:20px;font-weight:700;text-decoration:none">{{.ButtonLabel}}</a>
            {{- end}}
          </td>
        </tr>
      </table>
      <p style="max-width:360px;margin:24px 0 0;font-size:13px;line-height:19px;color:#5C5C5C;text-wrap:balance">{{.Footnote}}</p>
    </td>
  </tr>
</table>
</body>
</html>

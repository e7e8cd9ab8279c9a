{% import "theme.html" as theme %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light only">
  <title>{{ view.title }}</title>
  <style>
    @page { margin: 18mm; }
    @media print {
      body, .page { background: none !important; }
      .card { max-width: none !important; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    }
  </style>
</head>
<body style="margin:0;background:{{ theme.background }}">
  <table role="presentation" class="page" width="100%" cellpadding="0" cellspacing="0" style="background:{{ theme.background }}">
    <tr>
      <td align="center" style="padding:24px 12px;font-family:{{ theme.font_family }};color:{{ theme.foreground }}">
        <table role="presentation" class="card" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;background:{{ theme.surface }};border:1px solid {{ theme.border }};border-radius:18px;overflow:hidden">
          {% block card %}{% endblock %}
        </table>
        {% block footer %}{% endblock %}
      </td>
    </tr>
  </table>
</body>
</html>

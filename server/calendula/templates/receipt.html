{% extends "layout.html" %}
{% import "theme.html" as theme %}

{% block card %}
<tr>
  <td style="padding:24px;border-top:8px solid {{ theme.primary }}">
    <p style="{{ theme.heading }};font-size:19px;font-weight:700">{{ view.issuer.name }}</p>
    <p style="{{ theme.body }}">{{ view.profession }}</p>
    <p style="{{ theme.secondary }};margin-top:8px;color:{{ theme.muted }}">{{ theme.render_lines(view.contact_lines | join("\n")) }}</p>
  </td>
</tr>
<tr>
  <td style="padding:20px 24px;background:{{ theme.primary_subtle }}">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
      <tr>
        <td>
          <h1 style="{{ theme.body }};font-weight:500;color:{{ theme.muted }}">{{ view.title }}</h1>
          <p style="margin:0;font-size:32px;line-height:40px;font-weight:700{{ '' if view.is_paid else ';text-decoration:line-through' }}">{{ view.amount }}</p>
        </td>
        <td align="right" style="padding-left:12px">
          <span style="{{ theme.secondary }};display:inline-block;padding:4px 12px;border-radius:13px;font-weight:600;white-space:nowrap;background:{{ theme.success_subtle if view.is_paid else theme.danger_subtle }};color:{{ theme.success if view.is_paid else theme.danger }}">{{ "✓ " if view.is_paid }}{{ view.status }}</span>
        </td>
      </tr>
    </table>
  </td>
</tr>
<tr>
  <td style="padding:12px 24px">{{ theme.render_details(view.details) }}</td>
</tr>
{% if view.issuer.footer %}
<tr>
  <td style="{{ theme.secondary }};padding:16px 24px;border-top:1px solid {{ theme.border }};color:{{ theme.muted }}">{{ theme.render_lines(view.issuer.footer) }}</td>
</tr>
{% endif %}
{% endblock %}

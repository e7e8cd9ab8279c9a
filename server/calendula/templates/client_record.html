{% extends "layout.html" %}
{% import "theme.html" as theme %}

{% block card %}
<tr>
  <td style="padding:24px;border-top:8px solid {{ theme.primary }}">
    <h1 style="{{ theme.title }}">{{ view.title }}</h1>
    <p style="{{ theme.secondary }};margin-top:4px;color:{{ theme.muted }}">{{ view.subtitle }}</p>
  </td>
</tr>
{% for section_title, entries in view.sections.items() %}
<tr>
  <td style="padding:12px 24px;background:{{ theme.primary_subtle }}">
    <h2 style="{{ theme.heading }}">{{ section_title }}</h2>
  </td>
</tr>
{% for entry in entries %}
<tr>
  <td style="padding:8px 24px 16px">
    {% if entry.heading %}
    <h3 style="{{ theme.body }};margin-top:12px;font-weight:700">{{ entry.heading }}</h3>
    {% endif %}
    {{ theme.render_details(entry.details) }}
    {% if entry.notes %}
    <p style="{{ theme.body }};padding-top:12px;border-top:1px solid {{ theme.border }};color:{{ theme.muted }}">{{ notes_label }}</p>
    <p style="{{ theme.body }};margin-top:4px">{{ theme.render_lines(entry.notes) }}</p>
    {% endif %}
  </td>
</tr>
{% endfor %}
{% endfor %}
{% endblock %}

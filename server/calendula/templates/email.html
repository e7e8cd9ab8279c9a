{% extends "layout.html" %}
{% import "theme.html" as theme %}

{% block card %}
<tr>
  <td style="padding:20px 24px;background:{{ theme.primary }}">
    <table role="presentation" cellpadding="0" cellspacing="0">
      <tr>
        <td aria-hidden="true">
          <div style="width:48px;border-radius:14px;background:{{ theme.surface }};font-size:17px;line-height:48px;font-weight:700;text-align:center">{{ view.letterhead.initials }}</div>
        </td>
        <td style="{{ theme.heading }};padding-left:12px;font-size:19px;font-weight:700">{{ view.letterhead.name }}</td>
      </tr>
    </table>
  </td>
</tr>
<tr>
  <td style="padding:28px 24px">
    <h1 style="{{ theme.title }}">{{ view.title }}</h1>
    <p style="{{ theme.body }};margin:4px 0 20px;color:{{ theme.muted }}">{{ view.lead }}</p>

    {% set struck = ";text-decoration:line-through;color:" ~ theme.muted if view.is_cancelled else "" %}
    {% if view.dates %}
    <div style="padding:4px 16px 16px;border-radius:14px;background:{{ theme.background if view.is_cancelled else theme.primary_subtle }}">
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
        {% for row in view.dates %}
        <tr>
          <td style="padding-top:12px">
            {% if view.dates | length == 1 %}
            <p style="{{ theme.title }}{{ struck }}">{{ row.time }}</p>
            <p style="{{ theme.body }};font-weight:500{{ struck }}">{{ row.date }}</p>
            {% else %}
            <p style="{{ theme.body }};font-weight:600{{ struck }}">{{ row.date }}</p>
            <p style="{{ theme.secondary }}{{ struck }}">{{ row.time }}</p>
            {% endif %}
          </td>
          {% if row.url %}
          <td align="right" style="padding:12px 0 0 12px">
            <a href="{{ row.url }}" aria-label="{{ translate('labelled_value', label=translate('email.manage_date'), value=row.date) }}" style="{{ theme.secondary }};display:inline-block;padding:12px 0;font-weight:600;color:{{ theme.primary_strong }}">{{ translate("email.manage_date") }}</a>
          </td>
          {% endif %}
        </tr>
        {% endfor %}
      </table>
      <p style="{{ theme.secondary }};margin-top:8px;color:{{ theme.muted }}">{{ view.timezone }}</p>
    </div>
    {% endif %}

    {% if view.details %}
    <div style="padding:8px 0">{{ theme.render_details(view.details) }}</div>
    {% endif %}

    {% if view.action %}
    <a href="{{ view.action.url }}" style="{{ theme.body }};display:block;margin-bottom:16px;padding:15px 20px;border-radius:26px;background:{{ theme.primary }};color:{{ theme.foreground }};font-weight:600;text-align:center;text-decoration:none">{{ view.action.label }}</a>
    {% endif %}

    <p style="{{ theme.secondary }};color:{{ theme.muted }};text-align:center">{{ view.notes | join(" ") }}</p>
  </td>
</tr>
{% endblock %}

{% block footer %}
<div style="max-width:520px;color:{{ theme.muted }}">
  {% if view.letterhead.contact_lines %}
  <p style="{{ theme.secondary }};margin-top:20px">
    <strong style="font-weight:600">{{ view.letterhead.name }}</strong>
    {% for line in view.letterhead.contact_lines %}<br>{{ line }}{% endfor %}
  </p>
  {% endif %}
  <p style="{{ theme.secondary }};margin-top:16px">{{ translate("email.sent_with") }} <strong style="font-weight:600">Calendula</strong></p>
</div>
{% endblock %}

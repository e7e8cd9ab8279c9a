{# Mail clients drop style sheets and block remote resources, so every style is inline. #}
{% set background = "#FAF6EF" %}
{% set surface = "#FFFFFF" %}
{% set foreground = "#1F1A14" %}
{% set muted = "#6B6358" %}
{% set primary = "#F8B04A" %}
{% set primary_subtle = "#FDEFD6" %}
{% set primary_strong = "#8A5200" %}
{% set border = "#EFE9DE" %}
{% set success = "#12683C" %}
{% set success_subtle = "#DCF3E5" %}
{% set danger = "#B3261E" %}
{% set danger_subtle = "#FBE4E1" %}
{% set font_family = "Poppins, -apple-system, BlinkMacSystemFont, Roboto, Helvetica, Arial, sans-serif" %}
{% set title = "margin:0;font-size:24px;line-height:32px;font-weight:700" %}
{% set heading = "margin:0;font-size:17px;line-height:24px;font-weight:600" %}
{% set body = "margin:0;font-size:15px;line-height:22px" %}
{% set secondary = "margin:0;font-size:13px;line-height:18px" %}

{% macro render_lines(text) -%}
{% for line in text.splitlines() %}{{ line }}{% if not loop.last %}<br>{% endif %}{% endfor %}
{%- endmacro %}

{% macro render_details(details) -%}
<table width="100%" cellpadding="0" cellspacing="0" style="table-layout:fixed">
  {% for detail in details %}
  {% set cell = body ~ ";padding:12px 0;vertical-align:top" ~ ("" if loop.first else ";border-top:1px solid " ~ border) %}
  <tr>
    <th scope="row" align="left" width="40%" style="{{ cell }};font-weight:400;color:{{ muted }}">{{ detail.label }}</th>
    <td align="right" style="{{ cell }};padding-left:12px;font-weight:500">
      {% if detail.link_text %}
      <a href="{{ detail.value }}" style="color:{{ primary_strong }}">{{ detail.link_text }}</a>
      {% else %}
      {{ render_lines(detail.value) }}
      {% endif %}
    </td>
  </tr>
  {% endfor %}
</table>
{%- endmacro %}

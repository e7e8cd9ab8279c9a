{% if profile %}
<title>{{ preview.title }}</title>
<meta name="description" content="{{ preview.description }}">
<link rel="canonical" href="{{ preview.url }}">
{% for name, content in preview.items() %}
<meta property="og:{{ name }}" content="{{ content }}">
{% endfor %}
<meta name="twitter:card" content="summary">
<script id="initial-data" type="application/json">{{ initial_data | tojson }}</script>
{% else %}
<title>Calendula</title>
<meta name="robots" content="noindex">
{% endif %}
<link rel="preload" href="{{ language_chunk_url }}" as="script">

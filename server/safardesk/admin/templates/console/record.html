{% extends "console/layout.html" %}
{% block title %}{{ admin_view.describe_row(row) }}{% endblock %}

{% block content %}
<a href="{{ url_for('.list_records') }}">← {{ admin_view.title }}</a>
<header>
  <h1>{{ admin_view.describe_row(row) }}</h1>
  {% for action in actions %}
  <a class="button {{ 'destructive' if action.is_destructive else 'secondary' if not loop.first }}" href="{{ url_for('.run_action', row_id=row.id, action_name=action.name) }}">{{ action.label }}</a>
  {% endfor %}
</header>
<dl class="card">
  {% for heading, format_cell in (admin_view.columns.items() | list)[1:] + admin_view.details.items() | list %}
  {% set value = format_cell(row) %}
  {% if value not in (none, "") %}<dt>{{ heading }}</dt><dd>{{ value }}</dd>{% endif %}
  {% endfor %}
</dl>
{% if uploads %}
<section class="documents" aria-label="Documents">
  {% for label, upload in uploads.items() %}
  {% set upload_url = url_for(".show_upload", row_id=row.id, upload_id=upload.id) %}
  <figure class="card">
    <figcaption><h2>{{ label }}</h2></figcaption>
    {% if not upload.size_bytes %}<p class="muted">Erased on request.</p>
    {% elif upload.is_image %}<a href="{{ upload_url }}"><img src="{{ upload_url }}" alt="{{ label }}"></a>
    {% else %}<a class="button secondary" href="{{ upload_url }}">Download {{ upload.file_name }}</a>{% endif %}
  </figure>
  {% endfor %}
</section>
{% endif %}
{% if history %}
<section class="card">
  <h2>History</h2>
  {% for entry in history %}
  <p><strong>{{ entry.action }}</strong> · {{ entry.reason }}<br><span class="muted">{{ entry.admin_email }} · {{ entry.created_at | format_time }}</span></p>
  {% endfor %}
</section>
{% endif %}
{% endblock %}

{% macro render_brand() %}
<div class="brand">
  <img src="{{ url_for('admin_session.static', filename='logo.svg') }}" alt="" width="36" height="36">
  <span>Safardesk <small>Console</small></span>
</div>
{% endmacro %}

{% macro render_notices() %}
{% for tone, text in get_flashed_messages(with_categories=true) %}
<p class="notice {{ tone }}" role="status">{{ text }}</p>
{% endfor %}
{% endmacro %}

{% macro render_field(field) %}
<div class="field">
  {{ field.label }}
  {{ field(**kwargs) }}
  {% if field.description %}<p class="muted">{{ field.description }}</p>{% endif %}
  {% for error in field.errors[:1] %}<p class="field-error" role="alert">{{ error }}</p>{% endfor %}
</div>
{% endmacro %}

{% macro render_csrf_token(form) %}
{{ form.csrf_token }}
{% if form.csrf_token.errors %}<p class="notice error" role="alert">This form expired. Submit it again.</p>{% endif %}
{% endmacro %}

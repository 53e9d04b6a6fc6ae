{% extends "console/layout.html" %}
{% from "console/parts.html" import render_csrf_token, render_field %}
{% block title %}{{ action.label }}{% endblock %}

{% block content %}
<a href="{{ return_url }}">← {{ subject_label }}</a>
<header><h1>{{ action.label }}</h1></header>
<form class="card action" method="post" enctype="multipart/form-data">
  {% if action.description %}<p>{{ action.description }}</p>{% endif %}
  {{ render_csrf_token(form) }}
  {% for field in form if field.name not in ("reason", "csrf_token") %}{{ render_field(field) }}{% endfor %}
  {{ render_field(form.reason) }}
  <button class="button {{ 'destructive' if action.is_destructive }}">{{ action.label }}</button>
  <a class="button secondary" href="{{ return_url }}">Back</a>
</form>
{% endblock %}

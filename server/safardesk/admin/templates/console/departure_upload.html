{% extends "console/layout.html" %}
{% from "console/parts.html" import render_csrf_token, render_field %}
{% block title %}Upload departures{% endblock %}

{% block content %}
<header>
  <h1>Upload departures</h1>
  <a class="button secondary" href="{{ url_for('.download_template') }}">Download the template</a>
</header>
{% if problems %}
<section class="notice error list" role="alert">
  <strong>Nothing was imported.</strong>
  <ul>{% for problem in problems[:max_row_count] %}<li>{{ problem }}</li>{% endfor %}</ul>
  {% if problems | length > max_row_count %}<p>And {{ problems | length - max_row_count }} more.</p>{% endif %}
</section>
{% endif %}
<form class="card action" method="post" action="{{ url_for('.upload_file') }}" enctype="multipart/form-data">
  <p>One row for each block of seats. Times are local, dates have the day first, and amounts are rupees per seat.</p>
  {{ render_csrf_token(form) }}
  {{ render_field(form.file, accept=".csv,.xlsx,.txt") }}
  <button class="button">Preview</button>
</form>
<div class="card table">
  <table>
    <thead><tr><th>Column</th><th>Example</th><th>Required</th></tr></thead>
    <tbody>
      {% for column in columns %}
      <tr><td>{{ column.heading }}</td><td>{{ column.example }}</td><td>{{ "Yes" if column.is_required else "No" }}</td></tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% endblock %}

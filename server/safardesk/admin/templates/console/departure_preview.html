{% extends "console/layout.html" %}
{% from "console/parts.html" import render_csrf_token, render_field %}
{% block title %}Preview departures{% endblock %}

{% block content %}
<a href="{{ url_for('.upload_file') }}">← Upload departures</a>
<header><h1>Preview</h1></header>
<form class="card action" method="post">
  <p>
    Departures: <strong>{{ departures | length }}</strong>. Seats: <strong>{{ departures | sum(attribute="seat_count") }}</strong>.
    Check the dates and prices below. They go on sale as soon as they are imported.
  </p>
  {{ render_csrf_token(form) }}
  {{ render_field(form.reason) }}
  <button class="button">Import</button>
</form>
<div class="card table wide">
  <table>
    <thead><tr>{% for heading in cells %}<th>{{ heading }}</th>{% endfor %}</tr></thead>
    <tbody>
      {% for departure in departures[:max_row_count] %}
      <tr>{% for format_cell in cells.values() %}<td>{{ format_cell(departure) }}</td>{% endfor %}</tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% if departures | length > max_row_count %}<p class="muted">The first {{ max_row_count }} are shown.</p>{% endif %}
{% endblock %}

{% extends "console/layout.html" %}
{% block title %}{{ admin_view.title }}{% endblock %}

{% block content %}
{% set is_queue = admin_view.queue_condition is not none %}
{% set is_showing_all = "all" in request.args %}
<header>
  <h1>{{ admin_view.title }}</h1>
  {% for action in admin_view.list_actions %}
  <a class="button {{ 'secondary' if not loop.first }}" href="{{ url_for('.run_list_action', action_name=action.name) }}">{{ action.label }}</a>
  {% endfor %}
</header>
<div class="toolbar">
  {% if is_queue %}
  <a class="chip" href="?" {% if not is_showing_all %}aria-current="true"{% endif %}>Waiting</a>
  <a class="chip" href="?all=1" {% if is_showing_all %}aria-current="true"{% endif %}>All</a>
  {% endif %}
  {% if request.args.agency_id %}<a class="chip" href="?" aria-current="true">One agency ✕</a>{% endif %}
  {% if admin_view.search_hint %}
  <form class="search" role="search">
    {% for name in ["all", "agency_id"] if name in request.args %}<input type="hidden" name="{{ name }}" value="{{ request.args[name] }}">{% endfor %}
    <input type="search" name="q" value="{{ request.args.q }}" placeholder="{{ admin_view.search_hint }}" aria-label="{{ admin_view.search_hint }}">
    <button class="button secondary">Search</button>
  </form>
  {% endif %}
</div>
<div class="card table">
  {% if rows %}
  <table>
    <thead><tr>{% for heading in admin_view.columns %}<th>{{ heading }}</th>{% endfor %}</tr></thead>
    <tbody>
      {% for row in rows %}
      <tr>
        {% for format_cell in admin_view.columns.values() %}
        {% set value = format_cell(row) %}
        <td>{% if loop.first %}<a href="{{ url_for('.show_record', row_id=row.id) }}">{{ value }}</a>{% else %}{{ "—" if value is none else value }}{% endif %}</td>
        {% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
  {% elif request.args.q %}
  <p class="empty">Nothing matches “{{ request.args.q }}”.</p>
  {% else %}
  <p class="empty">{{ "Nothing is waiting." if is_queue and not is_showing_all else "Nothing here yet." }}</p>
  {% endif %}
</div>
{% if next_cursor %}
<a class="button secondary" href="?{{ dict(request.args.to_dict(), cursor=next_cursor) | urlencode }}">Older</a>
{% endif %}
{% endblock %}

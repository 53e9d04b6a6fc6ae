{% extends "console/layout.html" %}
{% block title %}Dashboard{% endblock %}

{% block content %}
<header><h1>Dashboard</h1></header>
<section class="tiles" aria-label="Queues">
  {% for view, count in menu if count is not none %}
  <a class="card tile {{ 'waiting' if count }}" href="{{ view.url }}/">
    <span>{{ view.name }}</span>
    <strong>{{ count }}</strong>
    <span class="muted">{{ "waiting" if count else "All clear" }}</span>
  </a>
  {% endfor %}
</section>
<section class="card">
  <h2>Search</h2>
  {% for view, count in menu if count is none and view.search_hint %}
  <form class="search labelled" action="{{ view.url }}/">
    <label for="{{ view.endpoint }}">{{ view.name }}</label>
    <input id="{{ view.endpoint }}" type="search" name="q" placeholder="{{ view.search_hint }}">
    <button class="button secondary" aria-label="Search {{ view.name | lower }}">Search</button>
  </form>
  {% endfor %}
</section>
{% endblock %}

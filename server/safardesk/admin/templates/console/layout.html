{% extends "console/document.html" %}
{% from "console/parts.html" import render_brand, render_notices %}

{% block body %}
<div class="layout">
  <aside>
    {{ render_brand() }}
    <nav aria-label="Console">
      <a href="{{ url_for('admin.show_dashboard') }}" {% if admin_view.endpoint == "admin" %}aria-current="page"{% endif %}>Dashboard</a>
      {% for heading, is_queue in [("Queues", true), ("Records", false)] %}
      <h2>{{ heading }}</h2>
      {% for view, count in menu if (count is not none) == is_queue %}
      <a href="{{ view.url }}/" {% if view == admin_view %}aria-current="page"{% endif %}>
        {{ view.name }} {% if count %}<span class="count">{{ count }}</span>{% endif %}
      </a>
      {% endfor %}
      {% endfor %}
    </nav>
    <form method="post" action="{{ url_for('admin_session.sign_out') }}">
      <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
      <p>{{ current_user.email }}</p>
      <button>Sign out</button>
    </form>
  </aside>
  <main>
    {{ render_notices() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}

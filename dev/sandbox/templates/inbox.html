{% extends "page.html" %}
{% block title %}Sandbox inbox{% endblock %}
{% block head %}<meta http-equiv="refresh" content="5">{% endblock %}

{% block header %}
<div class="brand">Sandbox <span class="badge">Nothing leaves this machine</span></div>
<h1>Inbox</h1>
{% endblock %}

{% block content %}
<section class="card">
  <p class="muted">Authenticator code of the admin console's test login</p>
  <h2>{{ admin_code }}</h2>
</section>
{% for message in messages %}
<article class="card">
  <p class="muted">{{ "SMS" if message.channel == "sms" else "E-mail" }} from {{ message.from }} to {{ message.to }} · {{ message.receivedAt[11:19] }} UTC</p>
  {% if message.subject %}<h2>{{ message.subject }}</h2>{% endif %}
  <p>{{ message.text }}</p>
  {% for attachment in message.attachments %}
  <p><a download="{{ attachment.fileName }}" href="data:application/octet-stream;base64,{{ attachment.base64 }}">{{ attachment.fileName }}</a></p>
  {% endfor %}
</article>
{% else %}
<section class="card"><p>No messages yet. SMS codes and e-mails appear here.</p></section>
{% endfor %}
{% endblock %}

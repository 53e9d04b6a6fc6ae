{% extends "console/document.html" %}
{% from "console/parts.html" import render_brand, render_csrf_token, render_field, render_notices %}
{% block title %}Sign in{% endblock %}

{% block body %}
<main class="sign-in">
  {{ render_brand() }}
  <form class="card" method="post">
    <h1>Sign in</h1>
    {{ render_notices() }}
    {{ render_csrf_token(form) }}
    {{ render_field(form.email, autocomplete="username", inputmode="email", autofocus=true) }}
    {{ render_field(form.password, autocomplete="current-password") }}
    {{ render_field(form.code, autocomplete="one-time-code", inputmode="numeric", value="") }}
    <button class="button">Sign in</button>
  </form>
</main>
{% endblock %}

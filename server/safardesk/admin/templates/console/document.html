<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Safardesk console</title>
  <link rel="icon" href="{{ url_for('admin_session.static', filename='logo.svg') }}">
  <link rel="stylesheet" href="{{ url_for('admin_session.static', filename='console.css') }}">
</head>
<body>{% block body %}{% endblock %}</body>
</html>

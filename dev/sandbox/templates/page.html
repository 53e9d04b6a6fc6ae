<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %}</title>
  {% block head %}{% endblock %}
  <style>
    * { box-sizing: border-box; }
    body { margin: 0; background: #eef3f4; color: #12292e; font: 15px/1.45 system-ui, sans-serif; }
    header { padding: 20px 20px 56px; background: #0c4a52; color: #fff; }
    header > *, main { max-width: 480px; margin: 0 auto; }
    header h1 { font-size: 32px; }
    .brand { display: flex; justify-content: space-between; margin-bottom: 20px; font-weight: 700; }
    .badge { padding: 2px 10px; border-radius: 99px; background: #ffe08a; color: #4d3a00; font-size: 12px; }
    main { margin-top: -36px; padding: 0 12px 24px; }
    .card { margin-bottom: 12px; padding: 18px; border-radius: 16px; background: #fff; overflow-wrap: anywhere; }
    .card h2 { margin: 0 0 4px; font-size: 18px; }
    .card p { margin: 4px 0; white-space: pre-line; }
    .muted { color: #50666b; font-size: 13px; }
    .result { padding: 32px 18px 18px; text-align: center; }
    .mark { width: 64px; margin: 0 auto 12px; border-radius: 50%; background: #fde3e1; color: #b42318; font-size: 30px; line-height: 64px; }
    .mark.success { background: #d9f4e5; color: #146c43; }
    nav { display: flex; flex-wrap: wrap; gap: 8px; }
    nav a { padding: 9px 13px; border: 1px solid #c5d4d7; border-radius: 10px; color: inherit; text-decoration: none; }
    nav a[aria-current] { border-color: #0c4a52; background: #dff0f2; font-weight: 600; }
    label { display: block; flex: 1; margin-top: 14px; font-size: 13px; font-weight: 600; }
    input, select { width: 100%; margin-top: 4px; padding: 12px; border: 1px solid #a9bcc0; border-radius: 10px; background: #fff; font: 16px system-ui, sans-serif; }
    .row { display: flex; gap: 12px; }
    .button { display: block; width: 100%; margin-top: 14px; padding: 14px; border: 0; border-radius: 12px; background: #0c4a52; color: #fff; font: 700 16px system-ui, sans-serif; text-align: center; text-decoration: none; cursor: pointer; }
    .button.plain { margin-top: 6px; background: none; color: #0c4a52; font-size: 14px; }
    td { padding: 3px 12px 3px 0; font-variant-numeric: tabular-nums; }
  </style>
</head>
<body>
  <header>{% block header %}{% endblock %}</header>
  <main>{% block content %}{% endblock %}</main>
</body>
</html>

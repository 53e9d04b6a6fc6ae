{% extends "page.html" %}
{% block title %}Pay {{ amount }} · Sandbox Gateway{% endblock %}

{% block header %}
<div class="brand">Sandbox Gateway <span class="badge">Test mode</span></div>
<p>Safardesk top-up for {{ order.customer_name }}</p>
<h1>{{ amount }}</h1>
{% endblock %}

{% block content %}
{% if order.is_paid or order.is_expired or failed_payment %}
<section class="card result">
  {% if order.is_paid %}
  <div class="mark success" aria-hidden="true">✓</div>
  <h2>Payment successful</h2>
  <p class="muted">Your balance updates in a moment. You can close this page.</p>
  {% elif order.is_expired %}
  <div class="mark" aria-hidden="true">✕</div>
  <h2>This payment link has expired</h2>
  {% else %}
  <div class="mark" aria-hidden="true">✕</div>
  <h2>Payment failed</h2>
  <p class="muted">{{ failed_payment.failure_reason }}.</p>
  {% endif %}
  <a class="button" id="return-link" href="{{ order.return_url }}">Return to Safardesk</a>
  {% if not order.is_paid and not order.is_expired %}<a class="button plain" href="?">Try again</a>{% endif %}
</section>
<script>
  // A desktop browser has no app to link to. The preview is in the tab that opened this one.
  if (!/Android|iPhone|iPad/.test(navigator.userAgent)) {
    document.getElementById('return-link').addEventListener('click', event => {
      event.preventDefault();
      window.close();
    });
  }
</script>
{% else %}
<form class="card" method="post">
  <nav aria-label="Payment method">
    {% for value, label in method_labels.items() %}
    <a href="?method={{ value }}" {% if value == method %}aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  {% if test_cards %}
  <label>Card number <input name="card_number" inputmode="numeric" value="{{ test_cards | first }}" required></label>
  <div class="row">
    <label>Expiry <input value="12 / 34" required></label>
    <label>CVV <input type="password" inputmode="numeric" value="123" required></label>
  </div>
  {% endif %}
  {% if choice %}
  <label>{{ choice[0] }} <select>{% for name in choice[1] %}<option>{{ name }}</option>{% endfor %}</select></label>
  {% endif %}
  <button class="button" name="action" value="pay">Pay {{ amount }}</button>
  <div class="row">
    <button class="button plain" name="action" value="decline" formnovalidate>Simulate a decline</button>
    <button class="button plain" name="action" value="cancel" formnovalidate>Cancel</button>
  </div>
</form>
{% if test_cards %}
<section class="card">
  <h2>Test cards</h2>
  <table class="muted">
    {% for number, reason in test_cards.items() %}
    <tr><td style="white-space: nowrap">{{ number }}</td><td>{{ reason or "Succeeds" }}</td></tr>
    {% endfor %}
  </table>
</section>
{% endif %}
{% endif %}
{% endblock %}

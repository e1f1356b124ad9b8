{% import "parts/macros.html" as ui with context %}
<section class="card stack" aria-label="Payments">
  <h2>Payments</h2>
  {% if payments %}
    <ol class="records">
      {% for payment in payments %}
        <li class="{{ 'highlighted' if payment.id == ticket.payment_id }}">
          <div class="row spread"><strong>{{ payment.amount|money }} · {{ payment.method|label }}</strong>{{ ui.badge(payment.status) }}</div>
          <small>{{ payment.created_at|moment }}{{ " · " ~ payment.failure_reason|label if payment.failure_reason }}</small>
          {% if payment.receipt_no %}<small>{{ payment.receipt_no }}</small>{% endif %}
          {% if payment.provider_ref %}<small>Service reference {{ payment.provider_ref }}</small>{% endif %}
        </li>
      {% endfor %}
    </ol>
  {% else %}
    <p class="muted">No payment is recorded.</p>
  {% endif %}
  {# The payment service alone decides the status of a payment made in the app. #}
  {% set records = payments|rejectattr("method", "eq", "app")|list %}
  {% if records %}
    {% call ui.form("/disputes/%s/payment"|format(ticket.id), class="stack correction") %}
      <label>Cash or UPI record
        <select name="paymentId">
          {% for payment in records %}
            <option value="{{ payment.id }}" {{ "selected" if payment.id == ticket.payment_id }}>{{ payment.amount|money }}, {{ payment.created_at|moment }}</option>
          {% endfor %}
        </select>
      </label>
      {{ ui.text_area("reason", "Reason") }}
      <div class="field-pair">
        <button class="button secondary" name="status" value="paid">Was paid</button>
        <button class="button secondary" name="status" value="failed">Was not paid</button>
      </div>
    {% endcall %}
  {% endif %}
</section>

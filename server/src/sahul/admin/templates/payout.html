{% extends "base.html" %}
{% import "parts/macros.html" as ui with context %}
{% block title %}Reward payout{% endblock %}
{% block content %}
  {% call ui.header("Payout for %s"|format(user|name), "Two friends can invent cash wages. Check who paid, how and at what rate.", "payouts") %}
    {{ ui.badge(ticket.status) }}
  {% endcall %}
  <dl class="card summary">
    {% call ui.fact("Worker") %}{{ ui.user_link(user) }}<small>{{ user.phone|phone }}</small>{% endcall %}
    {% call ui.fact("UPI ID") %}{{ profile.upi_id or "Not given" }}{% endcall %}
    {% call ui.fact("Cashback") %}{{ wallet.cashback_amount|money }}{% endcall %}
    {% call ui.fact("Bonuses") %}{{ wallet.bonus_amount|money }}{% endcall %}
    {% call ui.fact("Paid out") %}{{ wallet.paid_out_amount|money }}{% endcall %}
    {% call ui.fact("Balance") %}<span class="figure">{{ wallet.balance|money }}</span>{% endcall %}
  </dl>
  <div class="columns with-sidebar">
    <div class="stack">
      <section class="card stack">
        <h2>Where the rewards came from</h2>
        <table>
          <thead><tr><th>Entry</th><th>Builder</th><th>Work</th><th>Paid by</th><th class="number">Amount</th></tr></thead>
          <tbody>
            {% for reward in rewards.items %}
              {% set source = reward.source %}
              <tr>
                <td>{{ reward.type|label }}<small>{{ reward.created_at|moment }}</small></td>
                {% if source %}
                  <td><a href="/admin/users/{{ source.seeker_id }}">{{ source.seeker_name }}</a></td>
                  <td>{{ source.rate_per_day|money }} a day<small>Days worked: {{ "%g"|format(source.worked_days) }}</small></td>
                  <td>
                    {% for method in source.payment_methods %}
                      <span class="badge {{ 'green' if method == 'app' else 'amber' }}">{{ method|label }}</span>
                    {% else %}
                      <span class="badge red">Not paid</span>
                    {% endfor %}
                  </td>
                {% else %}
                  <td colspan="3"></td>
                {% endif %}
                <td class="number"><strong>{{ reward.amount|money }}</strong></td>
              </tr>
            {% endfor %}
          </tbody>
        </table>
        {{ ui.pager(rewards.next_cursor, parameter="rewardCursor") }}
      </section>
      {% include "parts/conversation.html" %}
    </div>
    {% if ticket.status != "closed" %}
      <div class="stack">
        {% call ui.form("/payouts/%s/record"|format(ticket.id), class="card stack") %}
          <h2>Record the payout</h2>
          <p class="muted">Send the money first. This only lowers the balance and tells the worker.</p>
          <label>Amount (₹)<input name="amount" inputmode="decimal" value="{{ (wallet.balance|money)[1:] }}" required></label>
          <label>Transfer reference<input name="reference" maxlength="120" required></label>
          <button class="button success">Record payout</button>
        {% endcall %}
        {% call ui.form("/payouts/%s/refuse"|format(ticket.id), class="card stack") %}
          <h2>Or refuse it</h2>
          {{ ui.text_area("reason", "Reason (the worker reads it)") }}
          <button class="button danger">Refuse</button>
        {% endcall %}
      </div>
    {% endif %}
  </div>
{% endblock %}

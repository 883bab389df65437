<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>PayPal stand-in</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="{{ url_for('static', filename='stand_in.css') }}">
  </head>
  <body class="stand-in">
    <p class="stand-in-banner">PayPal stand-in. No money moves.</p>
    <h1>{{ purchase_unit.amount.value }} {{ purchase_unit.amount.currency_code }}</h1>
    <p>to {{ brand_name }}</p>
    <ul>
      {% for item in purchase_unit["items"] %}
        <li>{{ item.quantity }} &times; {{ item.name }}</li>
      {% endfor %}
    </ul>
    <form method="post">
      <button name="outcome" value="approved" class="stand-in-primary">Approve</button>
      <button name="outcome" value="slow">Pay slowly</button>
      <label>
        Reason for a decline
        <select name="reason">
          {% for issue, label in label_by_issue.items() %}
            <option value="{{ issue }}">{{ label }}</option>
          {% endfor %}
        </select>
      </label>
      <button name="outcome" value="declined">Decline</button>
      <a href="{{ cancel_url }}">Cancel and go back</a>
    </form>
  </body>
</html>

<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Fanfold development inbox</title>
<style>
  body { max-width: 640px; margin: 24px auto; padding: 0 16px; color: #10152E; font: 15px/1.5 system-ui; }
  details { margin: 12px 0; padding: 12px 16px; border: 1px solid #E4E7F2; border-radius: 16px; }
  small { color: #5A6580; }
  iframe { width: 100%; height: 520px; margin-top: 12px; border: 0; }
</style>
<h1>Development inbox</h1>
<p><a href="/">Refresh</a></p>
{% for email in emails %}
<details {{ "open" if loop.first }}>
  <summary><strong>{{ email.subject }}</strong> <small>to {{ email.recipient }}</small></summary>
  <iframe title="Email body" loading="lazy" sandbox="allow-popups" srcdoc="{{ email.html }}"></iframe>
</details>
{% else %}
<p>No emails yet.</p>
{% endfor %}
</html>

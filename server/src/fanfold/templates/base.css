:root {
  --background: #ffffff;
  --surface: #f4f5fb;
  --border: #e4e7f2;
  --text: #10152e;
  --text-secondary: #5a6580;
  --accent: #3324f0;
  --on-accent: #ffffff;
  --accent-text: #3324f0;
  --accent-container: #ecebff;
  --warning: #9a5200;
  --warning-container: #fff4e0;
  --error: #c01f2f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0c1022;
    --surface: #161c36;
    --border: #262e4f;
    --text: #f6f7fc;
    --text-secondary: #9ba6c0;
    --accent: #a5a1ff;
    --on-accent: #0c1022;
    --accent-text: #a5a1ff;
    --accent-container: #24265a;
    --warning: #ffbe5c;
    --warning-container: #38280c;
    --error: #ff8c96;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: 'Noto Sans', system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.25;
}

a {
  color: var(--accent-text);
  font-weight: 600;
  text-decoration: none;
}

a:active,
button:active,
button:disabled {
  opacity: 0.6;
}

.page {
  max-width: 480px;
  margin-inline: auto;
  padding: 24px 16px;
}

.notice {
  display: grid;
  gap: 16px;
  align-content: center;
  min-height: 100dvh;
  text-align: center;
}

.notice > img {
  justify-self: center;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  padding: 8px 24px;
  border: 0;
  border-radius: 27px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  cursor: pointer;
}

.button.secondary {
  background: var(--accent-container);
  color: var(--accent-text);
}

.link-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
}

.link-row a {
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
}

.muted {
  color: var(--text-secondary);
}

.error {
  color: var(--error);
}

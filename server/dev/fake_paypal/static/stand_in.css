.stand-in {
  box-sizing: border-box;
  max-width: min(420px, 100%);
  margin: auto;
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: #ffffff;
  color: #1a1a1a;
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.stand-in h1,
.stand-in h2 {
  margin: 16px 0 0;
}

.stand-in p {
  margin: 0;
}

.stand-in form,
.stand-in label {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

.stand-in button,
.stand-in select {
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid #14408a;
  border-radius: 8px;
  background: #ffffff;
  color: #14408a;
  font: inherit;
  cursor: pointer;
}

.stand-in .stand-in-primary {
  background: #14408a;
  color: #ffffff;
}

.stand-in a {
  padding: 12px;
  color: #14408a;
  text-align: center;
}

.stand-in-banner {
  padding: 8px 12px;
  border-radius: 8px;
  background: #fff3c4;
}

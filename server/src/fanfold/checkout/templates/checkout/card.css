.card-page {
  display: grid;
  gap: 24px;
}

.summary {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}

form,
.load-error {
  display: grid;
  gap: 16px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 16px 12px;
}

.field {
  display: grid;
  align-content: start;
  gap: 6px;
  font-size: 0.8125rem;
}

.field-label {
  font-weight: 600;
}

.field-input {
  height: 52px;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  /* A frame whose color scheme differs from its parent's gets an opaque background. */
  color-scheme: light;
}

.field.is-focused .field-input {
  border-color: var(--accent);
  box-shadow: 0 0 0 1px var(--accent);
}

.field.is-invalid .field-input {
  border-color: var(--error);
}

#pay-button {
  margin-top: 8px;
}

#pay-button > span,
#pay-button::after {
  grid-area: 1 / 1;
}

[aria-busy='true'] #pay-button > span {
  opacity: 0;
}

[aria-busy='true'] #pay-button::after {
  content: '';
  width: 18px;
  height: 18px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: rotation 0.8s linear infinite;
}

@keyframes rotation {
  to {
    transform: rotate(1turn);
  }
}

footer p {
  margin-bottom: 8px;
  font-size: 0.8125rem;
  text-align: center;
}

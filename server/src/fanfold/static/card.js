// Runs the card page. The inputs are frames of PayPal, so this script never sees a card number.

const PLACEHOLDER_BY_FIELD_TYPE = {
  number: '1234 5678 9012 3456',
  expiry: 'MM / YY',
  cvv: '123',
};
const FIELD_TYPES = Object.keys(PLACEHOLDER_BY_FIELD_TYPE);
const MESSAGE_BY_SUBMIT_STATE = {
  canceled: "You closed your bank's security check. Pay again to finish it.",
  failed: "We couldn't use this card. Check the details or try another card.",
};
const CONNECTION_MESSAGE =
  "We couldn't send your card. Check your connection and try again.";

const config = JSON.parse(document.getElementById('config').textContent);
const form = document.getElementById('card-form');
const formError = document.getElementById('form-error');
const payButton = document.getElementById('pay-button');
const invalidFieldTypes = new Set(FIELD_TYPES);

function getField(type) {
  return form.querySelector(`[data-field="${type}"]`);
}

function setFieldErrorVisible(type, isVisible) {
  getField(type).classList.toggle('is-invalid', isVisible);
  getField(type).querySelector('.field-error').hidden = !isVisible;
}

function setFormError(message) {
  formError.textContent = message;
  formError.hidden = message === '';
}

function setBusy(isBusy) {
  form.setAttribute('aria-busy', String(isBusy));
  payButton.disabled = isBusy;
}

function buildInputStyle() {
  const pageStyle = getComputedStyle(document.body);
  return {
    input: {
      height: '50px',
      padding: '0 16px',
      border: 'none',
      outline: 'none',
      boxShadow: 'none',
      background: pageStyle.getPropertyValue('--surface'),
      color: pageStyle.getPropertyValue('--text'),
      fontFamily: pageStyle.fontFamily,
      // iOS zooms in on an input with smaller text.
      fontSize: '16px',
    },
    'input::placeholder': {
      color: pageStyle.getPropertyValue('--text-secondary'),
    },
  };
}

function handleFieldChange({ data }) {
  for (const type of FIELD_TYPES) {
    const { isValid, isFocused, isEmpty } = data[type];
    getField(type).classList.toggle('is-focused', isFocused);
    if (isValid) {
      invalidFieldTypes.delete(type);
    } else {
      invalidFieldTypes.add(type);
    }
    const hasFinishedTyping = !isFocused && !isEmpty;
    if (isValid || hasFinishedTyping) {
      setFieldErrorVisible(type, !isValid);
    }
  }
}

async function submitCard(session) {
  setFormError('');
  if (invalidFieldTypes.size > 0) {
    invalidFieldTypes.forEach(type => setFieldErrorVisible(type, true));
    return;
  }
  setBusy(true);
  try {
    const { state } = await session.submit(config.paypalOrderId);
    if (state === 'succeeded') {
      window.location.replace(config.returnUrl);
      return;
    }
    setFormError(MESSAGE_BY_SUBMIT_STATE[state]);
  } catch {
    setFormError(CONNECTION_MESSAGE);
  }
  setBusy(false);
}

async function initializeForm() {
  const sdk = await window.paypal.createInstance({
    clientId: config.clientId,
    components: ['card-fields'],
  });
  const methods = await sdk.findEligibleMethods({
    currencyCode: config.currency,
  });
  if (!methods.isEligible('advanced_cards')) {
    throw new Error(
      `The PayPal account is not eligible for advanced_cards in ${config.currency}`,
    );
  }

  const session = sdk.createCardFieldsOneTimePaymentSession();
  for (const type of FIELD_TYPES) {
    const component = session.createCardFieldsComponent({
      type,
      placeholder: PLACEHOLDER_BY_FIELD_TYPE[type],
      ariaLabel: getField(type).querySelector('.field-label').textContent,
      style: buildInputStyle(),
    });
    getField(type).querySelector('.field-input').append(component);
  }
  for (const eventName of ['focus', 'blur', 'validitychange']) {
    session.on(eventName, handleFieldChange);
  }
  session.on('inputsubmit', () => payButton.click());
  form.addEventListener('submit', event => {
    event.preventDefault();
    submitCard(session);
  });
  setBusy(false);
}

initializeForm().catch(error => {
  console.error(error);
  form.hidden = true;
  document.getElementById('load-error').hidden = false;
});
// After the reservation expires, the server responds with a notice instead of the form.
setTimeout(() => window.location.reload(), config.remainingMs);

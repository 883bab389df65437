// The part of PayPal's JavaScript SDK v6 that the card page uses, with inputs in place of frames.
(() => {
  const { origin } = new URL(document.currentScript.src);

  function getDigits(input) {
    return input.value.replace(/\D/g, '');
  }

  function isFutureExpiry(digits) {
    const month = Number(digits.slice(0, 2));
    const year = 2000 + Number(digits.slice(2));
    return (
      digits.length === 4 &&
      month >= 1 &&
      month <= 12 &&
      new Date(year, month) > new Date()
    );
  }

  const RULES_BY_FIELD_TYPE = {
    number: {
      format: digits => digits.slice(0, 16).replace(/(\d{4})(?=\d)/g, '$1 '),
      isValid: digits => digits.length === 16,
    },
    expiry: {
      format: digits => digits.slice(0, 4).replace(/^(\d{2})(?=\d)/, '$1 / '),
      isValid: isFutureExpiry,
    },
    cvv: {
      format: digits => digits.slice(0, 4),
      isValid: digits => digits.length >= 3,
    },
  };

  /** Resolves with "passed" or "failed", or with "" if the buyer closes the dialog. */
  function showChallenge() {
    const dialog = document.createElement('dialog');
    dialog.className = 'stand-in';
    dialog.innerHTML = `
      <link rel="stylesheet" href="${origin}/static/stand_in.css">
      <p class="stand-in-banner">3-D Secure stand-in</p>
      <h2>Confirm this payment</h2>
      <form method="dialog">
        <button value="passed" class="stand-in-primary">Pass the check</button>
        <button value="failed">Fail the check</button>
        <button value="">Close</button>
      </form>`;
    document.body.append(dialog);
    dialog.showModal();
    return new Promise(resolve => {
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue);
      });
    });
  }

  async function postCard(orderId, body) {
    const response = await fetch(
      `${origin}/web-sdk/v6/orders/${orderId}/card`,
      {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      },
    );
    return response.ok ? (await response.json()).state : 'failed';
  }

  class CardFieldsSession {
    inputByType = {};
    listenerByEventName = {};

    createCardFieldsComponent({ type, placeholder, ariaLabel, style }) {
      const input = document.createElement('input');
      Object.assign(input, { placeholder, ariaLabel, inputMode: 'numeric' });
      Object.assign(input.style, style.input, { width: '100%' });
      input.addEventListener('input', () => {
        input.value = RULES_BY_FIELD_TYPE[type].format(getDigits(input));
        this.emitEvent('validitychange', type);
      });
      input.addEventListener('focus', () => this.emitEvent('focus', type));
      input.addEventListener('blur', () => this.emitEvent('blur', type));
      input.addEventListener('keydown', event => {
        if (event.key === 'Enter') {
          // An input in a frame cannot submit the page's form.
          event.preventDefault();
          this.emitEvent('inputsubmit', type);
        }
      });
      this.inputByType[type] = input;
      return input;
    }

    async on(eventName, listener) {
      this.listenerByEventName[eventName] = listener;
    }

    async submit(orderId) {
      const number = getDigits(this.inputByType.number);
      let state = await postCard(orderId, { number });
      if (state === 'challenge_required') {
        const challengeResult = await showChallenge();
        state = challengeResult
          ? await postCard(orderId, { number, challengeResult })
          : 'canceled';
      }
      return { state, data: { orderId } };
    }

    emitEvent(eventName, sender) {
      const data = { emittedBy: sender };
      for (const [type, input] of Object.entries(this.inputByType)) {
        data[type] = {
          isEmpty: input.value === '',
          isFocused: input === document.activeElement,
          isValid: RULES_BY_FIELD_TYPE[type].isValid(getDigits(input)),
        };
      }
      this.listenerByEventName[eventName]?.({ data, sender });
    }
  }

  window.paypal = {
    createInstance: async () => ({
      findEligibleMethods: async () => ({
        isEligible: method => method === 'advanced_cards',
      }),
      createCardFieldsOneTimePaymentSession: () => new CardFieldsSession(),
    }),
  };
})();

import { referenceData } from '../data/api/generated/referenceData';
import type { Currency } from '../data/api/generated/types';

export type AmountParseResult =
  { isValid: true; amountMinor: number } | { isValid: false; message: string };

const CURRENCY_AFFIX = /^[a-z]{0,3}[$€£¥₪₱฿]?|(?:[$€£¥₪₱฿]|[a-z]{3}|[.,]-)$/gi;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

// Constructing a NumberFormat is slow on Hermes, and lists format many prices.
const formatterByKey = new Map<string, Intl.NumberFormat>();

function getFormatter(
  currency: Currency,
  fractionDigitCount: number,
): Intl.NumberFormat {
  const key = `${currency}:${fractionDigitCount}`;
  const formatter =
    formatterByKey.get(key) ??
    new Intl.NumberFormat('en', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    });
  formatterByKey.set(key, formatter);
  return formatter;
}

/** Returns 0 for a currency that is charged in whole units, such as JPY and HUF. */
function getFractionDigitCount(currency: Currency): number {
  const { exponent, incrementMinor } = referenceData.currencies[currency];
  return exponent - Math.log10(incrementMinor);
}

function toMajorUnits(amountMinor: number, currency: Currency): number {
  return amountMinor / 10 ** referenceData.currencies[currency].exponent;
}

export function formatMoney(amountMinor: number, currency: Currency): string {
  return getFormatter(currency, getFractionDigitCount(currency)).format(
    toMajorUnits(amountMinor, currency),
  );
}

/** Formats without decimals, for the axis of a chart. */
export function formatRoundedMoney(
  amountMinor: number,
  currency: Currency,
): string {
  return getFormatter(currency, 0).format(toMajorUnits(amountMinor, currency));
}

/** Returns the text with which a price input starts, such as "19.90". */
export function formatAmountInput(
  amountMinor: number,
  currency: Currency,
): string {
  return toMajorUnits(amountMinor, currency).toFixed(
    getFractionDigitCount(currency),
  );
}

/** Parses an amount as people type it: "19,90", "19.90", "€ 1.234,50" or "1 234.5". */
export function parseAmountMinor(
  text: string,
  currency: Currency,
): AmountParseResult {
  const fractionDigitCount = getFractionDigitCount(currency);
  const numberText = text
    .normalize('NFKC')
    .replace(/[\s'’]/g, '')
    .replace(CURRENCY_AFFIX, '');
  const groupedMatch = GROUPED_NUMBER.exec(numberText);
  const plainMatch = PLAIN_NUMBER.exec(numberText);

  if (groupedMatch && plainMatch && fractionDigitCount > 0) {
    const digits = numberText.replace(/[.,]/, '');
    return {
      isValid: false,
      message: `Write ${digits}, or use at most ${fractionDigitCount} decimals.`,
    };
  }
  const integerDigits =
    groupedMatch?.[1]?.replace(/[.,]/g, '') ?? plainMatch?.[1] ?? '';
  const fractionDigits =
    (groupedMatch ? groupedMatch[3] : plainMatch?.[2]) ?? '';
  if (integerDigits + fractionDigits === '') {
    return {
      isValid: false,
      message: `Enter an amount like ${fractionDigitCount > 0 ? '19.90' : '1990'}.`,
    };
  }
  if (Number(fractionDigits.slice(fractionDigitCount)) > 0) {
    const message =
      fractionDigitCount > 0
        ? `Use at most ${fractionDigitCount} decimals.`
        : `${currency} amounts have no decimals.`;
    return { isValid: false, message };
  }
  const { exponent } = referenceData.currencies[currency];
  return {
    isValid: true,
    amountMinor: Number(
      integerDigits + fractionDigits.padEnd(exponent, '0').slice(0, exponent),
    ),
  };
}

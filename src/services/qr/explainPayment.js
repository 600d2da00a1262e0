import { currencyNames, paymentStrings } from '../../constants/qrStrings';
import {
  getNestedValue,
  isEmvcoPayload,
  parseEmvcoPayload,
} from './parseEmvco';
import { formatName, joinParts } from './speechFormat';

const TAGS = {
  firstProvider: '26',
  lastProvider: '45',
  nationalRepository: '51',
  currency: '53',
  amount: '54',
  feeType: '55',
  fixedFee: '56',
  percentageFee: '57',
  country: '58',
  merchantName: '59',
  city: '60',
  additionalData: '62',
};
const NESTED_TAGS = { identifier: '00', account: '01', purpose: '08' };
const FEE_TYPES = { tip: '01', fixed: '02', percentage: '03' };
const KIND_BY_PURPOSE = new Map([
  ['BOOK', 'transfer'],
  ['DMCT', 'transfer'],
  ['XBCT', 'transfer'],
  ['CWDL', 'withdrawal'],
  ['CDPT', 'deposit'],
]);

const QRIS_COUNTRY = 'ID';
const QRIS_IDENTIFIER = 'ID.CO.QRIS.WWW';
const QRIS_ACCOUNT_PREFIX = '9360';

// At most two decimals: "15.000" could mean fifteen or fifteen thousand.
const DECIMAL = /^\d+(\.\d{0,2})?$/;
const ZERO = /^0+(\.0*)?$/;
const MAX_DECIMAL_LENGTH = 13;
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Explains a QRIS or other EMVCo code. Returns null for any other text. */
export function explainPayment(payload) {
  if (!isEmvcoPayload(payload)) {
    return null;
  }

  const fields = parseEmvcoPayload(payload);
  if (!fields) {
    return paymentStrings.damaged;
  }

  return joinParts([
    paymentStrings.kinds[getKind(fields)],
    formatName(fields.get(TAGS.merchantName) ?? ''),
    describeCity(fields),
    describeAmount(fields),
    describeFee(fields),
  ]);
}

function getKind(fields) {
  if (!isQris(fields)) {
    return 'other';
  }
  const purpose = getNestedValue(
    fields,
    TAGS.additionalData,
    NESTED_TAGS.purpose,
  );
  return KIND_BY_PURPOSE.get(purpose) ?? 'qris';
}

// Dynamic codes and transfers may omit the national repository's template.
function isQris(fields) {
  const identifier = getNestedValue(
    fields,
    TAGS.nationalRepository,
    NESTED_TAGS.identifier,
  );
  const hasQrisAccount = Array.from(fields.keys())
    .filter(tag => tag >= TAGS.firstProvider && tag <= TAGS.lastProvider)
    .map(tag => getNestedValue(fields, tag, NESTED_TAGS.account))
    .some(account => account?.startsWith(QRIS_ACCOUNT_PREFIX));

  return (
    fields.get(TAGS.country) === QRIS_COUNTRY &&
    (identifier === QRIS_IDENTIFIER || hasQrisAccount)
  );
}

// Some providers write a numeric region code, which sounds like an amount.
function describeCity(fields) {
  const city = fields.get(TAGS.city) ?? '';
  return /[^\d\s]/.test(city) ? formatName(city) : null;
}

function describeAmount(fields) {
  if (!fields.has(TAGS.amount)) {
    return paymentStrings.amountEnteredByPayer;
  }
  return (
    formatMoney(fields, fields.get(TAGS.amount)) ??
    paymentStrings.amountUnreadable
  );
}

function describeFee(fields) {
  switch (fields.get(TAGS.feeType)) {
    case undefined:
      return null;
    case FEE_TYPES.tip:
      return paymentStrings.tipEnteredByPayer;
    case FEE_TYPES.fixed:
      return describeFixedFee(fields);
    case FEE_TYPES.percentage:
      return describePercentageFee(fields);
    default:
      return paymentStrings.feeUnreadable;
  }
}

function describeFixedFee(fields) {
  const value = fields.get(TAGS.fixedFee);
  if (ZERO.test(value)) {
    return null;
  }
  const fee = formatMoney(fields, value);
  return fee ? paymentStrings.formatFee(fee) : paymentStrings.feeUnreadable;
}

function describePercentageFee(fields) {
  const value = fields.get(TAGS.percentageFee);
  if (ZERO.test(value)) {
    return null;
  }
  const percentage = formatPositiveNumber(value);
  if (!percentage || Number(value) >= 100) {
    return paymentStrings.feeUnreadable;
  }
  return joinParts([
    paymentStrings.formatFee(`${percentage} ${paymentStrings.percent}`),
    estimateFee(fields, Number(value)),
  ]);
}

// An estimate, because each payment app rounds in its own way.
function estimateFee(fields, percentage) {
  const amount = fields.get(TAGS.amount);
  if (!formatPositiveNumber(amount)) {
    return null;
  }
  const fee = formatMoney(
    fields,
    ((Number(amount) * percentage) / 100).toFixed(0),
  );
  return fee && paymentStrings.formatEstimate(fee);
}

function formatMoney(fields, value) {
  const decimal = formatPositiveNumber(value);
  const currencyName =
    currencyNames.get(fields.get(TAGS.currency)) ??
    paymentStrings.unknownCurrency;

  return decimal ? `${decimal} ${currencyName}` : null;
}

/** "15000.50" → "15.000,5". Returns null unless `value` is valid and above 0. */
function formatPositiveNumber(value = '') {
  const isValid = value.length <= MAX_DECIMAL_LENGTH && DECIMAL.test(value);
  if (!isValid || Number(value) === 0) {
    return null;
  }

  // A double holds 15 significant digits, so the conversion only drops zeros.
  const [integer, fraction] = String(Number(value)).split('.');
  const groupedInteger = integer.replace(THOUSANDS_BOUNDARY, '.');
  return fraction ? `${groupedInteger},${fraction}` : groupedInteger;
}

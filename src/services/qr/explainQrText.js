import { paymentStrings, qrStrings } from '../../constants/qrStrings';
import { explainBizcard, explainMecard, explainVcard } from './explainContact';
import {
  explainBookmark,
  explainLink,
  explainUrlto,
  LINK_START,
} from './explainLink';
import { explainPayment } from './explainPayment';
import {
  explainMailto,
  explainMatmsg,
  explainSms,
  explainTel,
} from './explainRecipients';
import { explainWifi } from './explainWifi';
import { VISIBLE_CHARACTER } from './qrText';

// `explainBody` receives the text after the match, so a lookahead passes the
// prefix on. It returns null if the text only resembles its format.
const FORMATS = [
  // Also matches after a caption, which would otherwise expose the password.
  { prefix: /^WIFI:|\bWIFI:\s*(?=[A-Z]:)/i, explainBody: explainWifi },
  { prefix: /^(?=000201)/, explainBody: explainPayment },
  // Base64 of EMVCo's "CPV01" header. The body holds the customer's account.
  { prefix: /^hQVDUFYwM/, explainBody: () => paymentStrings.customerPresented },
  { prefix: LINK_START, explainBody: explainLink },
  { prefix: /^URLTO:/i, explainBody: explainUrlto },
  { prefix: /^MEBKM:/i, explainBody: explainBookmark },
  { prefix: /^tel:/i, explainBody: explainTel },
  { prefix: /^sms(to)?:/i, explainBody: explainSms },
  { prefix: /^mailto:/i, explainBody: explainMailto },
  { prefix: /^MATMSG:/i, explainBody: explainMatmsg },
  { prefix: /^MECARD:/i, explainBody: explainMecard },
  { prefix: /^BIZCARD:/i, explainBody: explainBizcard },
  { prefix: /^BEGIN:VCARD/i, explainBody: explainVcard },
];

/**
 * Explains QR text in one Indonesian string, for speech and for the banner.
 * Text in no known format is returned unchanged.
 */
export function explainQrText(text) {
  const startIndex = text.search(VISIBLE_CHARACTER);
  if (startIndex === -1) {
    return qrStrings.blank;
  }

  const payload = text.slice(startIndex).trimEnd();
  for (const { prefix, explainBody } of FORMATS) {
    const match = prefix.exec(payload);
    if (match) {
      return explainBody(payload.slice(match.index + match[0].length)) ?? text;
    }
  }
  return text;
}

import { wifiStrings } from '../../constants/qrStrings';
import { getValues, parseFields } from './parseFields';
import { joinParts } from './speechFormat';

const PASSWORD_KEY = /(P|PWD?|PASS|PASSWORD|SANDI):/i;
// A typed sign instead of fields: "WiFi: name", then "Password: …".
const TYPED_NAME = /^([^:;\n]+)\n(PWD?|PASS|PASSWORD|(KATA )?SANDI) ?:/i;

/** Never returns null, since the raw text would then expose the password. */
export function explainWifi(body) {
  const name =
    TYPED_NAME.exec(body)?.[1].trim() ?? findNetworkName(parseFields(body));

  return joinParts([
    wifiStrings.kind,
    name ? wifiStrings.formatName(name) : wifiStrings.nameUnreadable,
  ]);
}

function findNetworkName(fields) {
  const names = getValues(fields, 'S');
  // One of several names may be the end of a password with an unescaped ";S:".
  if (names.length !== 1) {
    return null;
  }

  // A missing or escaped semicolon merges the password field into the name.
  const [name] = names;
  const hasPasswordField = getValues(fields, 'P').length > 0;
  return PASSWORD_KEY.test(name) && !hasPasswordField ? null : name;
}

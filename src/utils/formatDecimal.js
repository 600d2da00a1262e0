/** One or two decimals after the Indonesian comma: "1,0" and "1,25". */
export function formatDecimal(value) {
  return value.toFixed(2).replace(/0$/, '').replace('.', ',');
}

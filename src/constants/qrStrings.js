export const qrStrings = {
  phrasePrefix: 'QR code, ',
  truncationSuffix: '… teks terpotong',
  blank: 'tanpa teks',
};

export const paymentStrings = {
  kinds: {
    qris: 'QRIS',
    transfer: 'QRIS transfer',
    withdrawal: 'QRIS tarik tunai',
    deposit: 'QRIS setor tunai',
    other: 'Kode pembayaran selain QRIS',
  },
  damaged: 'Kode pembayaran rusak, minta kode lain',
  customerPresented:
    'Kode pembayaran atau tiket pelanggan, untuk dipindai petugas',
  amountEnteredByPayer: 'nominal diisi pembayar',
  amountUnreadable: 'nominal tidak terbaca',
  tipEnteredByPayer: 'bisa ditambah tip',
  feeUnreadable: 'biaya layanan tidak terbaca',
  percent: 'persen',
  unknownCurrency: 'dalam mata uang yang tidak dikenal',
  formatEstimate: money => `sekitar ${money}`,
  formatFee: fee => `biaya layanan ${fee}`,
};

/** Keyed by ISO 4217 numeric code. */
export const currencyNames = new Map([
  ['036', 'dolar Australia'],
  ['116', 'riel Kamboja'],
  ['156', 'yuan Tiongkok'],
  ['344', 'dolar Hong Kong'],
  ['356', 'rupee India'],
  ['360', 'rupiah'],
  ['392', 'yen Jepang'],
  ['410', 'won Korea'],
  ['458', 'ringgit Malaysia'],
  ['608', 'peso Filipina'],
  ['682', 'riyal Saudi'],
  ['702', 'dolar Singapura'],
  ['704', 'dong Vietnam'],
  ['764', 'baht Thailand'],
  ['840', 'dolar Amerika'],
  ['978', 'euro'],
]);

export const wifiStrings = {
  kind: 'Wi-Fi',
  nameUnreadable: 'nama jaringan tidak terbaca',
  formatName: name => `nama jaringan ${name}`,
};

export const linkStrings = {
  hyphenNotice: 'ditulis dengan tanda hubung',
  homographNotice: 'memakai huruf khusus yang bisa menyerupai situs lain',
  formatHost: host => `Tautan ke ${host}`,
  formatIpAddress: octets => `alamat IP ${octets.join(' titik ')}`,
  formatFullText: text => `teks lengkap: ${text}`,
};

export const recipientStrings = {
  kinds: { phone: 'Telepon', sms: 'SMS', email: 'Email' },
  formatRecipients: (kind, recipients) =>
    `${kind} ke ${recipients.join(' dan ')}`,
  formatNoRecipient: kind => `${kind} tanpa tujuan`,
};

export const contactStrings = {
  kind: 'Kontak',
  unnamed: 'tanpa nama',
  formatPhone: phoneNumber => `telepon ${phoneNumber}`,
  formatEmail: address => `email ${address}`,
};

export const dialSymbolNames = { '+': 'plus', '*': 'bintang', '#': 'pagar' };

/** Expansions of abbreviations that are common in QRIS names and cities. */
export const abbreviations = new Map([
  ['ADM.', 'Administrasi'],
  ['JL.', 'Jalan'],
  ['KAB.', 'Kabupaten'],
  ['KEC.', 'Kecamatan'],
]);

/** Words that contain a vowel and are nevertheless read letter by letter. */
export const initialisms = new Set([
  'ATM',
  'BCA',
  'BNI',
  'BRI',
  'BSI',
  'DKI',
  'KAI',
  'PDAM',
  'RSU',
  'RSUD',
  'SMA',
  'SPBU',
  'UD',
  'UMKM',
]);

/** What the app says. Some phrases are also shown. */
export const phrases = {
  permissionPrompt:
    'Aplikasi membutuhkan izin kamera. Ketuk dua kali tombol di tengah layar.',
  permissionBlocked: 'Izin kamera ditolak. Aktifkan di pengaturan ponsel.',
  cameraActive: 'Kamera aktif',
  cameraStarting: 'Membuka kamera',
  cameraError: 'Kamera tidak dapat dibuka',
  paused: 'Dijeda',
  resumed: 'Dilanjutkan',
  speechRateSample: 'Contoh kecepatan suara',
  settingsReset: 'Pengaturan dikembalikan ke bawaan',
  saveFailed: 'Pengaturan gagal disimpan',
  voiceUnavailable:
    'Suara Bahasa Indonesia tidak tersedia, pasang di pengaturan teks-ke-suara.',
  detectorUnavailable: 'Pengenalan benda tidak tersedia',
  fallbackLens: {
    back: 'Kamera depan tidak tersedia, memakai kamera belakang',
    front: 'Kamera belakang tidak tersedia, memakai kamera depan',
  },
  appError:
    'Terjadi kesalahan. Ketuk dua kali tombol di tengah layar untuk memulai ulang.',
  torchOn: 'Gelap, senter dinyalakan',
  nothingFound: 'Tidak ada benda yang dikenali',
  frameDark:
    'Tidak ada benda yang dikenali. Terlalu gelap atau lensa tertutup.',
  recentQrPrefix: 'Terakhir dibaca, ',
  searchEnded: 'Pencarian dihentikan',
  directions: { left: 'di kiri', center: 'di depan', right: 'di kanan' },
  formatTargetNotFound: name => `Belum menemukan ${name}`,
  formatSearchTarget: name => `Mencari ${name}`,
};

export const commonStrings = {
  appName: 'Lensuara',
  back: 'Kembali',
  cancel: 'Batal',
  unavailable: 'tidak tersedia',
};

export const permissionStrings = {
  title: 'Aplikasi membutuhkan izin kamera',
  description: 'Arahkan ponsel, lalu dengarkan apa yang ada di depan Anda.',
  allow: 'Izinkan kamera',
  openSettings: 'Buka pengaturan',
  objectsFeature: 'Menyebut benda di sekitar',
  qrFeature: 'Membacakan isi QR code',
  offlineFeature: 'Bekerja tanpa internet',
};

export const cameraStrings = {
  scanner: 'Pemindai',
  status: {
    starting: phrases.cameraStarting,
    scanning: 'Sedang memindai',
    paused: phrases.paused,
    error: phrases.cameraError,
  },
  activationHint: {
    scanning: 'Menjeda pemindaian',
    paused: 'Melanjutkan pemindaian',
  },
  explain: 'Jelaskan',
  qrLabel: 'QR code',
  qrRead: 'QR code terbaca',
  nothingFound: 'Belum ada benda yang dikenali',
  qrOnly: 'Hanya membaca QR code',
  torchOn: 'Senter menyala',
  resumeHint: 'Ketuk dua kali untuk melanjutkan',
  errorAdvice: 'Tutup aplikasi lain yang memakai kamera.',
  formatRetryInterval: seconds => `Mencoba lagi setiap ${seconds} detik`,
};

export const settingsStrings = {
  title: 'Pengaturan',
  scanningSection: 'Pemindaian',
  interval: 'Interval',
  intervalDescription: 'Jeda antara dua pemindaian',
  seconds: 'detik',
  camera: 'Kamera',
  cameraDescription: 'Lensa untuk memindai',
  facing: { back: 'Belakang', front: 'Depan' },
  speechSection: 'Suara',
  speechRate: 'Kecepatan suara',
  speechRateDescription: 'Contoh diputar saat diubah',
  times: 'kali',
  guidanceSection: 'Panduan',
  directions: 'Sebutkan arah',
  directionsDescription: 'Kiri, depan, atau kanan',
  qrSummary: 'Ringkas QR code',
  qrSummaryDescription: 'Inti QRIS, tautan, dan Wi-Fi',
  autoTorch: 'Senter otomatis',
  autoTorchDescription: 'Menyala saat gelap',
  moreSection: 'Lainnya',
  reset: 'Kembalikan ke bawaan',
  resetTitle: 'Kembalikan ke bawaan?',
  resetMessage:
    'Interval 3 detik, kecepatan 1,0×, kamera belakang, panduan mati.',
  resetConfirm: 'Kembalikan',
  privacy: 'Gambar tidak disimpan atau dikirim',
  formatVersion: version => `Lensuara versi ${version}`,
};

export const searchStrings = {
  title: 'Cari benda',
  description: 'Temukan satu benda dengan suara dan getaran',
  stop: 'Berhenti mencari',
  queryLabel: 'Nama benda',
  clearQuery: 'Hapus teks',
  everydaySection: 'Sehari-hari',
  otherSection: 'Benda lain',
  emptyTitle: 'Benda itu belum dikenal',
  emptyAdvice: 'Coba nama lain, atau hapus teks untuk melihat semua benda.',
  formatMatchCount: count =>
    count > 0 ? `${count} pilihan` : searchStrings.emptyTitle,
};

export const errorStrings = {
  title: 'Terjadi kesalahan',
  description: 'Pemindaian berhenti.\nPengaturan Anda tetap tersimpan.',
  restart: 'Mulai ulang',
};

export const helpStrings = {
  title: 'Bantuan',
  description: 'Gerakan, batasan, dan privasi',
  gesturesSection: 'Gerakan',
  doubleTap: {
    title: 'Ketuk dua kali',
    description: 'Menjeda atau melanjutkan pemindaian.',
  },
  longPress: {
    title: 'Tekan lama',
    description: 'Menjelaskan arah benda atau isi QR code, juga saat dijeda.',
  },
  screenReader: {
    title: 'Pembaca layar',
    description:
      'Pada Pemindai, pilih tindakan Jelaskan atau Cari benda di TalkBack atau VoiceOver.',
  },
  limitsSection: 'Batasan',
  mobility: {
    title: 'Bukan pengganti tongkat',
    description: 'Lensuara tidak mengenali pintu, tangga, atau lubang.',
  },
  mistakes: {
    title: 'Bisa keliru',
    description:
      'Benda bisa terlewat atau salah disebut. Sebelum membayar, cocokkan nama penjual di QRIS.',
  },
  aboutSection: 'Tentang',
  privacy: {
    title: 'Privasi',
    description:
      'Gambar dan isi QR code diproses di ponsel ini. Lensuara tidak menyimpan atau mengirimnya.',
  },
  model: {
    title: 'Model',
    description:
      'SSD MobileNet V2 dari Google Coral, lisensi Apache 2.0, dilatih dengan data COCO.',
  },
  formatObjectsSection: count => `${count} benda yang dikenali`,
};

/** The model classes that people look for most, in the order shown. */
export const EVERYDAY_LABELS = [
  'chair',
  'dining table',
  'person',
  'cell phone',
  'cup',
  'bottle',
  'backpack',
  'handbag',
  'remote',
  'laptop',
  'book',
  'bowl',
  'spoon',
  'umbrella',
  'toilet',
  'sink',
];

/** Other names that a user may type for a class. */
export const SEARCH_SYNONYMS = {
  airplane: 'kapal terbang',
  backpack: 'tas punggung',
  bed: 'kasur ranjang',
  boat: 'kapal',
  bowl: 'mangkok',
  bus: 'bis',
  'cell phone': 'hp hape handphone telepon',
  cup: 'cangkir mug',
  'dining table': 'meja makan',
  person: 'manusia',
  refrigerator: 'lemari es',
  toilet: 'wc jamban',
  train: 'kereta api',
  tv: 'tivi',
};

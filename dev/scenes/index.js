/** `torchImage` replaces `image` while the torch is on. */
export const SCENES = {
  chair: { label: 'Chair', image: require('./chair.jpg') },
  table: { label: 'Bottle, clock and cup', image: require('./table.jpg') },
  cup: { label: 'Cup of coffee', image: require('./cup.jpg') },
  wall: { label: 'Empty wall', image: require('./wall.jpg') },
  'dark-room': {
    label: 'Dark room',
    image: require('./dark-room.jpg'),
    torchImage: require('./dark-room-torch.jpg'),
  },
  'covered-lens': {
    label: 'Covered lens',
    image: require('./covered-lens.jpg'),
  },
  'qr-person': {
    label: 'QR: text, with a person',
    image: require('./qr-person.jpg'),
  },
  'qr-qris': { label: 'QR: QRIS payment', image: require('./qr-qris.jpg') },
  'qr-wifi': { label: 'QR: Wi-Fi', image: require('./qr-wifi.jpg') },
  'qr-link': { label: 'QR: misleading link', image: require('./qr-link.jpg') },
  'qr-long': { label: 'QR: long text', image: require('./qr-long.jpg') },
};

import sharp from 'sharp';

// Large enough to erase the thin wooden picture frame in chair.jpg.
const MEDIAN_FILTER_SIZE = 13;

function isChairColor([red, green, blue]) {
  return red > 60 && red < 200 && red > 1.6 * green && red > 2.8 * blue;
}

/** The box around the chair's reddish-brown pixels, in page coordinates. */
export async function findChairBox(page) {
  const { data, info } = await sharp(await page.screenshot())
    .median(MEDIAN_FILTER_SIZE)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const columns = new Set();
  const rows = new Set();
  for (let index = 0; index < info.width * info.height; index++) {
    if (isChairColor(data.subarray(index * info.channels))) {
      columns.add(index % info.width);
      rows.add(Math.floor(index / info.width));
    }
  }
  const x = Math.min(...columns);
  const y = Math.min(...rows);
  return {
    x,
    y,
    w: Math.max(...columns) - x,
    h: Math.max(...rows) - y,
  };
}

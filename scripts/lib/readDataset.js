import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import * as v from 'valibot';

const MIN_PROMINENT_AREA_RATIO = 0.01;

const idSchema = v.union([v.number(), v.string()]);
const sizeSchema = v.pipe(v.number(), v.minValue(1));
const instancesSchema = v.object({
  images: v.pipe(
    v.array(
      v.object({
        id: idSchema,
        file_name: v.string(),
        width: sizeSchema,
        height: sizeSchema,
      }),
    ),
    v.nonEmpty('Expected at least one image'),
  ),
  categories: v.array(v.object({ id: idSchema, name: v.string() })),
  annotations: v.array(
    v.object({
      image_id: idSchema,
      category_id: idSchema,
      bbox: v.pipe(v.array(v.number()), v.length(4)),
      iscrowd: v.optional(v.union([v.number(), v.boolean()])),
    }),
  ),
});

function parseInstances(text) {
  const { issues, output } = v.safeParse(instancesSchema, JSON.parse(text), {
    abortEarly: true,
  });
  if (issues) {
    throw new Error(v.summarize(issues));
  }
  return output;
}

function getReference(recordsById, annotation, field) {
  const record = recordsById.get(annotation[field]);
  if (!record) {
    throw new Error(`An annotation has unknown ${field} ${annotation[field]}`);
  }
  return record;
}

function createFrame(image, imageDirectory) {
  const imagePath = path.join(imageDirectory, image.file_name);
  // Checked here, so that a run does not fail after minutes of inference.
  if (!existsSync(imagePath)) {
    throw new Error(`The image ${imagePath} does not exist`);
  }
  return {
    imagePath,
    area: image.width * image.height,
    countsByLabel: new Map(),
  };
}

function createFrames({ images, categories, annotations }, imageDirectory) {
  const labelsById = new Map(categories.map(({ id, name }) => [id, name]));
  const framesById = new Map();
  for (const image of images) {
    if (framesById.has(image.id)) {
      throw new Error(`Two images have id ${image.id}`);
    }
    framesById.set(image.id, createFrame(image, imageDirectory));
  }

  for (const annotation of annotations) {
    const frame = getReference(framesById, annotation, 'image_id');
    const label = getReference(labelsById, annotation, 'category_id');
    const [, , width, height] = annotation.bbox;
    const isProminent =
      !annotation.iscrowd &&
      (width * height) / frame.area >= MIN_PROMINENT_AREA_RATIO;
    const { total = 0, prominent = 0 } = frame.countsByLabel.get(label) ?? {};
    frame.countsByLabel.set(label, {
      total: total + 1,
      prominent: prominent + Number(isProminent),
    });
  }
  return [...framesById.values()];
}

/**
 * Reads a COCO-format directory. Each frame has an `imagePath`, and
 * `countsByLabel`: its `{ total, prominent }` box counts per category name.
 */
export async function readDataset(datasetDirectory) {
  const instancesPath = path.join(datasetDirectory, 'instances.json');
  try {
    const instances = parseInstances(await readFile(instancesPath, 'utf8'));
    return createFrames(instances, path.join(datasetDirectory, 'images'));
  } catch (error) {
    throw new Error(`Cannot read ${instancesPath}: ${error.message}`, {
      cause: error,
    });
  }
}

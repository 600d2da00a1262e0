import {
  getArea,
  getContainment,
  getIou,
  hasOverlap,
  intersectBoxes,
} from './boxOverlap';

// docs/performance.md says how these values were selected.
const MIN_CANDIDATE_SCORE = 0.2;
const MATCH_IOU = 0.4;
const MISS_SCORE = 0.1;
const SUPPORT_EXPONENT = 0.16;
const DUPLICATE_IOU = 0.7;
const DUPLICATE_CONTAINMENT = 0.8;
const REPEATED_LABEL_GAIN = 1.25;

function compareByScore(a, b) {
  return b.score - a.score;
}

function collectCandidates(views) {
  return views
    .flatMap(view =>
      view.detections
        .filter(({ score }) => score >= MIN_CANDIDATE_SCORE)
        .map(detection => ({ ...detection, view })),
    )
    .sort(compareByScore);
}

/** A region's edge truncates boxes, so only the area in both regions counts. */
function isSameObject(a, b) {
  return (
    a.label === b.label &&
    hasOverlap(a.box, b.box) &&
    getIou(
      intersectBoxes(a.box, b.view.region),
      intersectBoxes(b.box, a.view.region),
    ) > MATCH_IOU
  );
}

/** Groups the candidates by object. Each cluster keeps their score order. */
function clusterCandidates(candidates) {
  const clusters = [];
  for (const candidate of candidates) {
    const cluster = clusters.find(members =>
      isSameObject(members[0], candidate),
    );
    if (cluster) {
      cluster.push(candidate);
    } else {
      clusters.push([candidate]);
    }
  }
  return clusters;
}

/**
 * The geometric mean of the views' scores, which is high only if they agree.
 * Each view is weighted by the fraction of the box that its region contains.
 */
function scoreCluster(cluster, box, views) {
  let logScoreSum = 0;
  let weightSum = 0;
  for (const view of views) {
    const member = cluster.find(candidate => candidate.view === view);
    const weight = getContainment(box, view.region);
    logScoreSum += weight * Math.log(member?.score ?? MISS_SCORE);
    weightSum += weight;
  }
  return Math.exp(logScoreSum / weightSum);
}

function mergeCluster(cluster, views) {
  // The box from the largest region is the least likely to be truncated.
  const { label, labelId, box } = cluster.reduce((best, candidate) =>
    getArea(candidate.view.region) > getArea(best.view.region)
      ? candidate
      : best,
  );
  return { label, labelId, score: scoreCluster(cluster, box, views), box };
}

function countBoxesByLabel(views) {
  const boxCounts = new Map();
  for (const { label } of views.flatMap(view => view.detections)) {
    boxCounts.set(label, (boxCounts.get(label) ?? 0) + 1);
  }
  return boxCounts;
}

/**
 * The model surrounds a real object with low-score boxes of its class, and a
 * false one with few. More boxes per view raise the score toward 1.
 */
function applySupport(detection, boxesPerView) {
  const root = Math.max(boxesPerView, 1) ** SUPPORT_EXPONENT;
  return { ...detection, score: detection.score ** (1 / root) };
}

/**
 * A nested box with the same label is a part of the object. With another label
 * it is another object, like a person on a chair, unless the boxes coincide.
 */
function isDuplicate(a, b) {
  if (!hasOverlap(a.box, b.box)) {
    return false;
  }
  if (a.label !== b.label) {
    return getIou(a.box, b.box) > DUPLICATE_IOU;
  }
  const containment = Math.max(
    getContainment(a.box, b.box),
    getContainment(b.box, a.box),
  );
  return containment > DUPLICATE_CONTAINMENT;
}

function removeDuplicates(sortedDetections) {
  const distinctDetections = [];
  for (const detection of sortedDetections) {
    if (!distinctDetections.some(other => isDuplicate(detection, other))) {
      distinctDetections.push(detection);
    }
  }
  return distinctDetections;
}

/**
 * A second person needs less evidence than the first. No score rises above its
 * label's best, so this changes spoken counts but never adds a spoken label.
 */
function boostRepeatedLabels(sortedDetections) {
  return sortedDetections.map(detection => {
    const best = sortedDetections.find(
      ({ label }) => label === detection.label,
    );
    const score = Math.min(detection.score * REPEATED_LABEL_GAIN, best.score);
    return { ...detection, score };
  });
}

/**
 * Merges the `{ region, detections }` views of one frame into one `Detection`
 * per object, highest score first. Regions and boxes share their coordinates.
 */
export function fuseViews(views) {
  const boxCounts = countBoxesByLabel(views);
  const detections = clusterCandidates(collectCandidates(views))
    .map(cluster => mergeCluster(cluster, views))
    .map(detection =>
      applySupport(detection, boxCounts.get(detection.label) / views.length),
    )
    .sort(compareByScore);
  return boostRepeatedLabels(removeDuplicates(detections)).sort(compareByScore);
}

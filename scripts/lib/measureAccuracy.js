import {
  filterDetections,
  groupDetections,
} from '../../src/services/scanner/summary';

// The app speaks at most five labels, so recall expects no more of a frame.
const MAX_EXPECTED_LABELS = 5;

function getPercentage(count, total) {
  return total === 0 ? null : (100 * count) / total;
}

/**
 * Scores the labels that the app would speak for `{ detections, countsByLabel }`
 * frames. A percentage with no samples is null.
 */
export function measureAccuracy(frames) {
  const spokenLabels = frames.flatMap(({ detections, countsByLabel }) =>
    groupDetections(filterDetections(detections)).map(({ label, count }) => ({
      count,
      annotated: countsByLabel.get(label),
    })),
  );
  const correctLabels = spokenLabels.filter(({ annotated }) => annotated);
  const recalledLabels = correctLabels.filter(
    ({ annotated }) => annotated.prominent > 0,
  );
  const correctCounts = correctLabels.filter(
    ({ count, annotated }) =>
      count >= annotated.prominent && count <= annotated.total,
  );

  let expectedLabelCount = 0;
  for (const { countsByLabel } of frames) {
    const prominentLabels = [...countsByLabel.values()].filter(
      ({ prominent }) => prominent > 0,
    );
    expectedLabelCount += Math.min(prominentLabels.length, MAX_EXPECTED_LABELS);
  }

  const falseLabelCount = spokenLabels.length - correctLabels.length;
  return {
    falseLabelsPer100Frames: getPercentage(falseLabelCount, frames.length),
    recallPercent: getPercentage(recalledLabels.length, expectedLabelCount),
    countAccuracyPercent: getPercentage(
      correctCounts.length,
      correctLabels.length,
    ),
  };
}

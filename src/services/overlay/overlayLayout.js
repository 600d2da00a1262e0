import { projectBox } from './boxLayout';
import { layOutLabels } from './labelLayout';

/**
 * Returns `{ name, confidence, rect, label }` for each detection, in view
 * coordinates. `labelArea` is the band that the caption and banners leave free.
 */
export function layOutOverlay(detections, { labelArea, fontSize, ...preview }) {
  const items = [...detections]
    .sort((a, b) => b.score - a.score)
    .map(({ labelId, score, box }) => ({
      name: labelId,
      confidence: `${Math.round(score * 100)}%`,
      rect: projectBox(box, preview),
    }));
  const bounds = {
    left: 0,
    right: preview.viewSize.width,
    top: labelArea.y,
    bottom: labelArea.y + labelArea.height,
  };
  const labels = layOutLabels(
    items.map(({ name, confidence, rect }) => ({
      text: `${name} ${confidence}`,
      rect,
    })),
    { bounds, fontSize },
  );
  return items.map((item, index) => ({ ...item, label: labels[index] }));
}

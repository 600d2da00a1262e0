import { StyleSheet, View } from 'react-native';
import Svg, { Rect, Text, TSpan } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { useServices } from '../../context/ServicesContext';
import { useFontScale } from '../../hooks/useFontScale';
import { useLayout } from '../../hooks/useLayout';
import { useStore } from '../../hooks/useStore';
import { layOutOverlay } from '../../services/overlay/overlayLayout';
import { typography } from '../../theme/typography';

const CORNER_RADIUS = 8;

export function DetectionOverlay({ detections = [], labelArea }) {
  const [viewSize, handleLayout] = useLayout();
  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={styles.overlay}
      testID="detection-overlay"
    >
      {viewSize && detections.length > 0 && (
        <Drawing
          detections={detections}
          viewSize={viewSize}
          labelArea={labelArea ?? { y: 0, height: viewSize.height }}
        />
      )}
    </View>
  );
}

function Drawing({ detections, viewSize, labelArea }) {
  const { lens, frameAspectRatio } = useStore(useServices().cameraSession);
  const items = layOutOverlay(detections, {
    viewSize,
    frameAspectRatio,
    isMirrored: lens.facing === 'front',
    labelArea,
    fontSize: typography.description.fontSize * useFontScale(),
  });

  // Labels are drawn last, so that no box crosses one.
  return (
    <Svg width={viewSize.width} height={viewSize.height}>
      {items.map((item, index) => (
        <Box key={index} rect={item.rect} />
      ))}
      {items.map(
        (item, index) => item.label && <Label key={index} {...item} />,
      )}
    </Svg>
  );
}

function Box({ rect }) {
  const palette = usePalette();
  const shape = { ...rect, rx: CORNER_RADIUS, fill: 'none' };
  return (
    <>
      <Rect {...shape} stroke={palette.background} strokeWidth={7} />
      <Rect
        {...shape}
        stroke={palette.accent}
        strokeWidth={3}
        testID="detection-box"
      />
    </>
  );
}

function Label({ name, confidence, label }) {
  const palette = usePalette();
  const { fontSize, ...rect } = label;
  return (
    <>
      <Rect {...rect} rx={CORNER_RADIUS} fill={palette.background} />
      <Text
        x={rect.x + rect.width / 2}
        y={rect.y + rect.height / 2 + fontSize * 0.35}
        fill={palette.text}
        fontSize={fontSize}
        fontWeight="bold"
        textAnchor="middle"
        testID="detection-label"
      >
        {`${name} `}
        <TSpan fill={palette.accent}>{confidence}</TSpan>
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});

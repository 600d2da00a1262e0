import '../mocks/install';
import { render, screen } from '@testing-library/react-native';
import { createNativeAdapters } from '../../../src/native/adapters';
import { runPhone } from './runPhone';

/** Mounts the camera adapter without the app. */
export function mountCamera(initialProps) {
  const adapters = createNativeAdapters();
  const { CameraPreview } = adapters.camera;
  const props = {
    facing: 'back',
    isActive: true,
    isTorchOn: false,
    onReady: jest.fn(),
    onError: jest.fn(),
    ...initialProps,
  };
  render(<CameraPreview key="first" {...props} />);

  function updateProps({ key = 'first', ...changes }) {
    screen.rerender(<CameraPreview key={key} {...props} {...changes} />);
  }

  return { ...adapters, props, updateProps };
}

/** Resolves once the camera has run for longer than its warm-up. */
export async function startCamera(initialProps) {
  const mountedCamera = mountCamera(initialProps);
  await runPhone(1500);
  return mountedCamera;
}

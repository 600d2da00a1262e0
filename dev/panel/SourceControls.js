import { useRef } from 'react';
import { useStore } from '../../src/hooks/useStore';
import { SELECTS } from '../controls';
import { openPhotoSource, openWebcamSource } from '../frameSources';
import { Select } from './Select';

/** Chooses what the camera sees: a sample scene, a photo or the webcam. */
export function SourceControls({ controls }) {
  const { scene, customSource } = useStore(controls);
  const fileInputRef = useRef(null);
  const { label, options } = SELECTS.scene;

  function replaceCustomSource(source) {
    controls.getState().customSource?.releaseSource();
    controls.setState({ customSource: source, errorMessage: null });
  }

  function selectScene(sceneName) {
    replaceCustomSource(null);
    controls.setState({ scene: sceneName });
  }

  async function selectPhoto({ target: input }) {
    const [file] = input.files;
    // Without this, choosing the same file again fires no change event.
    input.value = '';
    try {
      replaceCustomSource(await openPhotoSource(file));
    } catch {
      controls.setState({
        errorMessage: `Cannot read ${file.name}. Choose a JPEG, PNG or WebP image.`,
      });
    }
  }

  async function selectWebcam() {
    try {
      replaceCustomSource(await openWebcamSource());
    } catch (error) {
      controls.setState({
        errorMessage: `Cannot open the webcam (${error.message}). Connect one, and allow it for this page.`,
      });
    }
  }

  return (
    <>
      <Select
        name="scene"
        label={label}
        options={
          customSource ? { ...options, custom: customSource.label } : options
        }
        value={customSource ? 'custom' : scene}
        onChange={selectScene}
      />
      <div className="columns">
        <button onClick={() => fileInputRef.current.click()}>
          Upload photo
        </button>
        <button onClick={selectWebcam}>Use webcam</button>
      </div>
      <input
        ref={fileInputRef}
        type="file"
        name="photo"
        accept="image/*"
        hidden
        onChange={selectPhoto}
      />
    </>
  );
}

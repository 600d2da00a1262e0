import { phrases } from '../../constants/strings';
import { isFrameDark } from './darkness';

/** The phrase for why no object could be seen in an observation, or null. */
export function describeFrameFault(observation) {
  if (observation.hasDetectorFailed) {
    return phrases.detectorUnavailable;
  }
  return isFrameDark(observation) ? phrases.frameDark : null;
}

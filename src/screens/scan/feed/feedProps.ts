import type { Ref } from 'react';
import type { Sighting } from '../../../domain/barcodes/BarcodeReader';
import type { Photo, ScanTarget } from '../../../domain/camera/framing';

export interface Feed {
  takePhoto: () => Promise<Photo>;
}

/** The back camera fills its parent, centred, and runs for as long as it is rendered. */
export interface FeedProps {
  ref: Ref<Feed>;
  target: ScanTarget;
  torch: boolean;
  onStart: (abilities: { hasTorch: boolean }) => void;
  onFailure: () => void;
  onSighting?: (sighting: Sighting) => void;
}

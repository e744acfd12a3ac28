/** How expo-camera behaves on this kind of phone, by its source. */
export interface CameraTraits {
  zoom: number;
  /** Whether a code's place is given as if the screen turned with the phone. */
  turnsBounds: boolean;
  /** Whether only the first code in a picture is reported. */
  reportsOneCode: boolean;
}

export const cameraTraits: CameraTraits = { zoom: 0, turnsBounds: true, reportsOneCode: true };

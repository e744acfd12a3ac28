import type { CameraTraits } from './cameraTraits';

/**
 * A Pro iPhone's main lens focuses no closer than about 20 cm. Zoomed in, a label fills the frame from there.
 * expo-camera raises the lens's maximum (120 to 190) to this power, which gives about 1.8 times.
 */
export const cameraTraits: CameraTraits = { zoom: 0.12, turnsBounds: false, reportsOneCode: false };
